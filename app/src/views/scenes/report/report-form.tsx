import { MOST_REPORT_CHARACTERS, type ReportKind } from '@autocross/rules/report';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDraft } from '~/hooks/use-draft';
import { type NewReport, useSendReport } from '~/hooks/use-reports';
import { useUser } from '~/store/session';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Icon } from '~/views/components/icon';
import { InlineError } from '~/views/components/inline-error';
import { LinkRow } from '~/views/components/link-row';
import { Row } from '~/views/components/row';
import { Text } from '~/views/components/text';
import { FormField } from '~/views/components/text-field';
import { kindsFor, type Subject } from './subject';

interface Form {
  kind: ReportKind | '';
  words: string;
}

function reportOn({ driver, result }: Subject, kind: ReportKind, words: string): NewReport {
  return kind === 'not-mine' || kind === 'wrong-result'
    ? { kind, words, resultId: result!.id }
    : { kind, words, driverId: driver!.id };
}

export function ReportForm({ subject }: { subject: Subject }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const claimedId = useUser()?.driverId ?? null;
  const sending = useSendReport();
  const form = useForm<Form>({ defaultValues: { kind: '', words: '' } });
  const draft = useDraft(form, { name: `report ${subject.result?.id ?? subject.driver?.id}` });
  const kinds = kindsFor(subject, claimedId);
  const { field, fieldState } = useController({
    control: form.control,
    name: 'kind',
    rules: { validate: kind => kinds.some(each => each === kind) || t('report.chooseOne') },
  });

  const send = form.handleSubmit(({ kind, words }) =>
    sending.mutate(reportOn(subject, kind as ReportKind, words), {
      onSuccess() {
        draft.drop();
        navigation.dispatch(StackActions.replace('Reports'));
      },
    }),
  );

  function checkWords(words: string): true | string {
    if (words.length > MOST_REPORT_CHARACTERS)
      return t('report.tooLong', { max: MOST_REPORT_CHARACTERS });
    return form.getValues('kind') !== 'wrong-result' || !!words.trim() || t('report.sayWhat');
  }

  return (
    <>
      <Card title={t('report.what')}>
        {kinds.map(kind => (
          <Row
            key={kind}
            tinted={kind === field.value}
            left={
              kind === field.value ? (
                <Icon name="radio-button-on" color="accent" label={t('common.selected')} />
              ) : (
                <Icon name="radio-button-off" />
              )
            }
            title={t(`report.kind.${kind}`)}
            subtitle={t(`report.effect.${kind}`)}
            onPress={() => {
              field.onChange(kind);
              form.clearErrors('words');
              sending.reset();
            }}
          />
        ))}
        {field.value === 'also-me' && !claimedId && (
          <LinkRow
            label={t('report.claimFirst')}
            onPress={() => navigation.navigate('ClaimProfile')}
          />
        )}
      </Card>
      <InlineError error={fieldState.error?.message} />
      {!subject.result && (
        <Text size={14} color="quiet">
          {t(kinds.includes('also-me') ? 'report.forAResult' : 'report.forAResultOrProfile')}
        </Text>
      )}
      <FormField
        multiline
        control={form.control}
        name="words"
        label={t('report.words')}
        hint={t('report.wordsHint')}
        validate={checkWords}
      />
      <InlineError error={sending.error} />
      <Button needsNetwork label={t('report.send')} busy={sending.isPending} onPress={send} />
    </>
  );
}
