import type { ReactElement } from 'react';
import type { DriverSummary } from '~/lib/api/drivers';
import { entrantsText, whenAndWhere } from '~/lib/event-text';
import { formatCount, formatOrdinal, formatRating, joinFacts } from '~/lib/format';
import { i18n } from '~/lib/i18n';
import { formatPace } from '~/lib/pace-text';
import { CARD } from './driver-card';
import { demoLabel, driverWithId, eventWithId } from './replies';

const { t } = i18n;

interface Preview {
  title: string;
  description: string;
  /** The page's lasting address, which for a merged driver is not the one asked for. */
  path: string;
  cardPath?: string;
}

const marked = (figure: string, isProvisional: boolean): string =>
  isProvisional ? t('linkPreview.provisional', { figure }) : figure;

function driverFacts(driver: DriverSummary): string {
  const { rank, rankedCount, rating, pace, classWins: wins, events, trophies } = driver;
  return joinFacts([
    rank === null
      ? t('common.unranked')
      : t('linkPreview.rank', { rank: formatOrdinal(rank), of: formatCount(rankedCount) }),
    marked(t('linkPreview.rating', { rating: formatRating(rating) }), !!driver.ratingProvisional),
    pace && marked(t('linkPreview.pace', { pace: formatPace(pace.percent) }), pace.provisional),
    events > 0 && t('linkPreview.record', { wins, events }),
    t('linkPreview.trophies', { count: trophies }),
    driver.region,
  ]);
}

async function subjectAt({ pathname: path }: URL): Promise<Preview> {
  const [, kind, id = '', , otherId] = path.split('/');
  if (kind === 'events') {
    const event = await eventWithId(id);
    const description = joinFacts([whenAndWhere(event), entrantsText(t, event.entrantCount)]);
    return { title: event.name, description, path };
  }
  if (kind !== 'drivers')
    return { title: t('titles.Ranking'), description: t('linkPreview.ranking'), path };

  const driver = await driverWithId(id);
  if (otherId) {
    const names = { first: driver.name, second: (await driverWithId(otherId)).name };
    return {
      title: t('linkPreview.versus', names),
      description: t('linkPreview.comparison'),
      path,
    };
  }
  const own = `/drivers/${driver.id}`;
  return {
    title: driver.name,
    description: driverFacts(driver),
    path: own,
    cardPath: `${own}/card.png`,
  };
}

export async function previewAt(url: URL): Promise<Preview> {
  const subject = await subjectAt(url);
  return { ...subject, description: joinFacts([await demoLabel(), subject.description]) };
}

export function LinkTags(props: Preview & { origin: string }): ReactElement {
  const { title, description, path, cardPath, origin } = props;
  return (
    <>
      <title>{t('common.pageTitle', { title })}</title>
      <link rel="canonical" href={origin + path} />
      <meta name="description" content={description} />
      <meta property="og:site_name" content={t('linkPreview.site')} />
      <meta property="og:title" content={title} />
      <meta property="og:description" content={description} />
      <meta property="og:url" content={origin + path} />
      {cardPath && (
        <>
          <meta property="og:image" content={origin + cardPath} />
          <meta property="og:image:width" content={String(CARD.width)} />
          <meta property="og:image:height" content={String(CARD.height)} />
          <meta name="twitter:card" content="summary_large_image" />
        </>
      )}
    </>
  );
}
