import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Notice } from './Notice';

const MAX_WINDOW_FRACTION = 0.25;

/** A `Notice` for a screen's footer. It scrolls, so that large text cannot displace the content. */
export function FooterNotice(props: ComponentProps<typeof Notice>): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  return (
    <ScrollView style={{ maxHeight }} alwaysBounceVertical={false} persistentScrollbar>
      <Notice {...props} />
    </ScrollView>
  );
}
