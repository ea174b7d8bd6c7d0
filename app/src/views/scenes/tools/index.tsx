import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useClassTable } from '~/hooks/use-class-table';
import type { TabProps } from '~/lib/nav/routes';
import { CHECK_WHILE_TYPING } from '~/lib/typed-run';
import { rememberClass, useToolsStore } from '~/store/tools';
import { Page } from '~/views/components/page';
import { Segments } from '~/views/components/segments';
import { Text } from '~/views/components/text';
import { Calculator } from './calculator';
import { HeadToHead } from './head-to-head';
import type { ToolsForm } from './tools-form';

const NO_RUN = { rawTime: '', cones: '', classId: '' };

export function ToolsScreen({ navigation, route }: TabProps<'Tools'>): ReactElement {
  const { t } = useTranslation();
  const { classes, season, wantedSeason } = useClassTable();
  const isHeadToHead = route.params?.tool === 'head-to-head';
  const { control, subscribe } = useForm<ToolsForm>({
    ...CHECK_WHILE_TYPING,
    defaultValues: {
      a: { ...NO_RUN, classId: useToolsStore.getState().classId },
      b: NO_RUN,
      otherCones: '',
    },
  });
  useEffect(
    () =>
      subscribe({
        name: 'a.classId',
        formState: { values: true },
        callback: ({ values }) => rememberClass(values.a.classId),
      }),
    [subscribe],
  );
  const Tool = isHeadToHead ? HeadToHead : Calculator;

  return (
    <Page>
      <Segments
        label={t('tools.choose')}
        options={[
          { value: 'calculator', label: t('tools.calculator') },
          { value: 'head-to-head', label: t('tools.headToHead') },
        ]}
        value={isHeadToHead ? 'head-to-head' : 'calculator'}
        onChange={tool => navigation.setParams({ tool: tool === 'calculator' ? undefined : tool })}
      />
      <Tool control={control} classes={classes} />
      <Text size={12} color="quiet" align="center">
        {t(season < wantedSeason ? 'tools.olderSource' : 'tools.source', {
          season,
          wanted: wantedSeason,
        })}
      </Text>
    </Page>
  );
}
