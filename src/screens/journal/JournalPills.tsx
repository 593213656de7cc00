import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pill} from '../../components/Pill';
import {Row} from '../../components/Row';
import {Rows} from '../../components/Rows';
import {Sheet} from '../../components/Sheet';
import {useAppNavigation} from '../../navigation/routes';
import {useAppSelector} from '../../store/hooks';
import {selectToReviewCount} from '../../store/journal';
import {PillRow} from './PillRow';

const PAGES = [
  {page: 'Reports', icon: 'chart-box-outline'},
  {page: 'Receivables', icon: 'cash-clock'},
  {page: 'YearEnd', icon: 'clipboard-check-outline'},
  {page: 'Chart', icon: 'format-list-bulleted'},
  {page: 'StoredDocuments', icon: 'file-image-outline'},
  {page: 'History', icon: 'history'},
] as const;

/** An `empty` journal has nothing to pair, and offers To review only while a scan waits there. */
export const JournalPills = memo(function Pills({empty}: {empty?: boolean}) {
  const {t} = useTranslation('journal');
  const navigation = useAppNavigation();
  const waiting = useAppSelector(selectToReviewCount);
  const [open, setOpen] = useState(false);
  return (
    <PillRow>
      {(!empty || waiting > 0) && (
        <Pill
          icon="inbox-arrow-down-outline"
          label={waiting > 0 ? t('toReviewCount', {n: waiting}) : t('toReview')}
          active={waiting > 0}
          onPress={() => navigation.navigate('Review')}
        />
      )}
      <Pill icon="book-open-outline" label={t('books')} onPress={() => setOpen(true)} />
      {!empty && (
        <>
          <Pill
            icon="content-duplicate"
            label={t('duplicates')}
            onPress={() => navigation.navigate('Duplicates')}
          />
          <Pill
            icon="swap-horizontal"
            label={t('match')}
            onPress={() => navigation.navigate('Match')}
          />
        </>
      )}
      <Sheet open={open} title={t('books')} onClose={() => setOpen(false)}>
        <Rows>
          {PAGES.map(({page, icon}) => (
            <Row
              key={page}
              strong
              icon={icon}
              title={t(`page_${page}`)}
              subtitle={t(`pageHint_${page}`)}
              onPress={() => {
                setOpen(false);
                navigation.navigate(page);
              }}
            />
          ))}
        </Rows>
      </Sheet>
    </PillRow>
  );
});
