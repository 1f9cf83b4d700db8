import { isLocalDate } from '@gout/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import type { DatePickerProps, DialogRequest, Dialogs, PickerProps } from '../src/services/dialogs';
import { Button } from '../src/ui/Button';
import { Card } from '../src/ui/Card';
import { Input } from '../src/ui/Input';
import { Heading, Text } from '../src/ui/Text';
import { SPACING } from '../src/ui/tokens';

interface OpenDialog extends DialogRequest<string> {
  onChoose(id: string): void;
}

type TextPickerProps = PickerProps<string> & { isValid(text: string): boolean };

/** A fake system picker. It accepts the typed value as soon as that is valid. */
function TextPicker({ label, value, isValid, onChange, onClose }: TextPickerProps): ReactElement {
  function acceptText(text: string): void {
    if (!isValid(text)) return;
    onChange(text);
    onClose();
  }
  return (
    <Input testID="picker" label={label} placeholder={value} autoFocus onChangeText={acceptText} />
  );
}

function DatePicker({ maxDate, ...props }: DatePickerProps): ReactElement {
  return <TextPicker {...props} isValid={(text) => isLocalDate(text) && text <= maxDate} />;
}

function TimePicker(props: PickerProps<string>): ReactElement {
  return <TextPicker {...props} isValid={(text) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text)} />;
}

export class FakeDialogs implements Dialogs {
  readonly openDialog = createStore<OpenDialog | null>(() => null);
  readonly DatePicker = DatePicker;
  readonly TimePicker = TimePicker;

  showDialog<Id extends string>(request: DialogRequest<Id>): Promise<Id> {
    return new Promise((resolve) => {
      const onChoose = (id: Id): void => {
        this.openDialog.setState(null);
        resolve(id);
      };
      this.openDialog.setState({ ...request, onChoose }, true);
    });
  }
}

/** Draws the open dialog of `dialogs` over the app. */
export function DialogHost({ dialogs }: { dialogs: FakeDialogs }): ReactElement | null {
  const dialog = useStore(dialogs.openDialog);
  if (dialog === null) return null;
  return (
    <View testID="dialog" role="alertdialog" style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Card>
        <Heading>{dialog.title}</Heading>
        {dialog.message ? <Text>{dialog.message}</Text> : null}
        {dialog.buttons.map(({ id, label, style }) => (
          <Button
            key={id}
            variant={style === 'destructive' ? style : 'plain'}
            label={label}
            onPress={() => dialog.onChoose(id)}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'center', padding: SPACING.xl, backgroundColor: '#00000080' },
});
