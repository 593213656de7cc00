import {Overlay} from '@rneui/themed';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Button, ButtonRow} from './Button';
import {Txt} from './Txt';

export type Question = {
  title: string;
  message?: string;
  yes: string;
  no?: string;
  danger?: boolean;
};
type Ask = (question: Question) => Promise<boolean>;

const AskContext = createContext<Ask>(async () => false);

/** `if (await confirm({title, yes})) …` */
export function useConfirm(): Ask {
  return useContext(AskContext);
}

export function ConfirmProvider({children}: {children: ReactNode}): ReactElement {
  const {t} = useTranslation();
  const [asked, setAsked] = useState<(Question & {resolve(yes: boolean): void}) | null>(null);
  const ask = useCallback<Ask>(
    question => new Promise(resolve => setAsked({...question, resolve})),
    [],
  );
  const answer = (yes: boolean) => {
    setAsked(null);
    asked?.resolve(yes);
  };
  return (
    <AskContext value={ask}>
      {children}
      {asked && (
        <Overlay
          isVisible
          aria-label={asked.title}
          onBackdropPress={() => answer(false)}
          pressableProps={{accessible: false, tabIndex: -1}}>
          <ScrollView contentContainerStyle={styles.dialog}>
            <Txt kind="headline" role="heading" centred>
              {asked.title}
            </Txt>
            {asked.message ? <Txt>{asked.message}</Txt> : null}
            <ButtonRow>
              <Button
                look="outline"
                title={asked.no ?? t('cancel')}
                onPress={() => answer(false)}
              />
              <Button danger={asked.danger} title={asked.yes} onPress={() => answer(true)} />
            </ButtonRow>
          </ScrollView>
        </Overlay>
      )}
    </AskContext>
  );
}

const styles = StyleSheet.create({dialog: {gap: 15}});
