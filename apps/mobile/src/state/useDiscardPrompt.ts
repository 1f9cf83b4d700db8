import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useServices } from '../services/services';

type DiscardPromptTexts = Record<'title' | 'keep' | 'discard', string>;

/**
 * Asks before the user leaves a form with unsaved input. The returned function closes the screen
 * without asking; call it after a save or a deletion.
 */
export function useDiscardPrompt(
  hasUnsavedInput: boolean,
  texts: DiscardPromptTexts,
): (screenCount?: number) => void {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const isClosingRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (!isClosingRef.current) {
      const choice = await dialogs.showDialog({
        title: texts.title,
        buttons: [
          { id: 'keep', label: texts.keep, style: 'cancel' },
          { id: 'discard', label: texts.discard, style: 'destructive' },
        ],
      });
      if (choice !== 'discard') return;
    }
    navigation.dispatch(data.action);
  });

  return (screenCount = 1) => {
    // A second call, from a double tap, would also pop the screen below.
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    navigation.dispatch(StackActions.pop(screenCount));
  };
}
