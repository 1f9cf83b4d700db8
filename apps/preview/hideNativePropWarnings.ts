const NATIVE_PROP_NAMES = ['testID', 'keyboardShouldPersistTaps', 'keyboardDismissMode'];

/** LegendList's browser build passes these props to a DOM element, which React logs as an error. */
export function hideNativePropWarnings(): void {
  const logError = console.error;
  console.error = (...values) => {
    const [message, propName] = values;
    const isUnknownProp = String(message).startsWith('React does not recognize');
    if (!isUnknownProp || !NATIVE_PROP_NAMES.includes(propName)) logError(...values);
  };
}
