import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Amount} from '../../../components/Amount';
import {Row} from '../../../components/Row';

type Props = {title: string; amountYen: number; subtitle?: string};

/** A sum, lined up under amounts that have a chevron after them. */
export function TotalRow({amountYen, ...words}: Props): ReactElement {
  return <Row strong {...words} end={<Amount yen={amountYen} style={styles.amount} />} />;
}

const styles = StyleSheet.create({amount: {marginRight: 20}});
