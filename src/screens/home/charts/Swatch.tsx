import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

/** The dot that ties a name to its colour in a chart. */
export function Swatch({color}: {color: string}): ReactElement {
  return <View style={[styles.dot, {backgroundColor: color}]} />;
}

const styles = StyleSheet.create({dot: {width: 10, height: 10, borderRadius: 5}});
