import {
  LEFT_OUT_REASONS,
  type LeftOutLine,
  needsAttention,
} from '@choba/core/imports/statementFile';
import {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../../components/Row';
import {Sheet} from '../../../components/Sheet';
import {useText} from '../../../i18n/useText';

type Props = {open: boolean; lines: LeftOutLine[]; total: number; onClose(): void};

export function LeftOutSheet({open, lines, total, onClose}: Props): ReactElement {
  const {t} = useTranslation('accounts');
  const say = useText();
  return (
    <Sheet tall open={open} title={t('leftOut')} onClose={onClose}>
      <BottomSheetFlatList<LeftOutLine>
        data={lines}
        tabIndex={0}
        keyExtractor={({line, reason}) => `${line} ${reason}`}
        renderItem={({item}) => (
          <Row
            icon={needsAttention(item) ? 'alert-outline' : 'minus-circle-outline'}
            tone={needsAttention(item) ? 'caution' : 'muted'}
            title={t('leftOutLine', {line: item.line, reason: say(LEFT_OUT_REASONS[item.reason])})}
            subtitle={item.content}
          />
        )}
        ListFooterComponent={
          total > lines.length ? <Row title={t('andMore', {n: total - lines.length})} /> : null
        }
      />
    </Sheet>
  );
}
