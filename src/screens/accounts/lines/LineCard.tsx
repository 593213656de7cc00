import {type ImportedLine, LINE_REASONS} from '@choba/core/api/imports';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {LineFacts} from '../LineFacts';
import {useSourceWords} from '../useSourceWords';

type Props = {line: ImportedLine; busy: boolean; onBook(): void};

export function LineCard({line, busy, onBook}: Props): ReactElement {
  const {t} = useTranslation('accounts');
  const say = useText();
  const {accountName} = useSourceWords();
  const {accountId, reason, was} = line;
  return (
    <Card>
      <View role="group" aria-label={line.description} style={styles.line}>
        <LineFacts
          line={reason === 'cancelled' && was ? was : line}
          accountName={accountName(accountId)}
          fromJournal={accountId === null}
        />
        <View style={styles.foot}>
          <Txt kind="caption" tone="muted" style={styles.reason}>
            {say(LINE_REASONS[reason])}
          </Txt>
          {line.canBook && (
            <View>
              <Button
                look="outline"
                title={t(reason === 'removed' ? 'restore' : 'bookLine')}
                busy={busy}
                onPress={onBook}
              />
            </View>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {marginTop: -8},
  foot: {flexDirection: 'row', alignItems: 'center', gap: 10},
  reason: {flex: 1},
});
