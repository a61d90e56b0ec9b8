import { StyleSheet, type TextStyle } from 'react-native';

/** A style for each token. One made ahead is cheaper to draw than one made at each render. */
export function stylesFor<Name extends string, Value, Style extends TextStyle>(
  tokens: Record<Name, Value>,
  styleOf: (value: Value) => Style,
): Record<Name, Style> {
  const styles = Object.entries<Value>(tokens).map(([name, value]) => [name, styleOf(value)]);
  return StyleSheet.create(Object.fromEntries(styles) as Record<Name, Style>);
}
