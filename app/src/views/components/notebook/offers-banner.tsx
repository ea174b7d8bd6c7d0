import { isNotebookEvent, isRunEntry } from '@autocross/rules/notebook';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/hooks/use-action';
import { useOpenOffers } from '~/hooks/use-notebook';
import { discardOffer, type Edit, restoreOffer, restoreOffers } from '~/lib/notebook/edits';
import { offerLines } from '~/lib/notebook/offer-lines';
import type { OpenOffer } from '~/lib/notebook/offers';
import { scalesOf } from '~/lib/notebook/scales';
import { editNotebook } from '~/store/notebook';
import { useUser } from '~/store/session';
import { Banner } from '../banner';
import { Button } from '../button';
import { Card } from '../card';
import { FieldRow } from '../field-row';
import { InlineError } from '../inline-error';
import { Sheet } from '../sheet';
import { Text } from '../text';

/** Says that something typed has lost to another device's change, and offers it back. */
export function OffersBanner(): ReactElement | null {
  const offers = useOpenOffers();
  return offers.length > 0 ? <Offers offers={offers} /> : null;
}

function Offers({ offers }: { offers: OpenOffer[] }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { mutate: edit, error } = useAction({ mutationFn: editNotebook });
  return (
    <>
      <Banner
        icon="git-compare-outline"
        message={t('notebook.offers.banner', { count: offers.length })}
        action={{ label: t('notebook.offers.review'), onPress: () => setOpen(true) }}
      />
      <Sheet visible={open} title={t('notebook.offers.title')} onClose={() => setOpen(false)}>
        <Text size={14} color="quiet">
          {t('notebook.offers.why')}
        </Text>
        <InlineError error={error && t('notebook.editor.notStored')} />
        {offers.length > 1 && (
          <Button
            label={t('notebook.offers.restoreAll')}
            onPress={() => edit(restoreOffers(offers.map(({ offer }) => offer)))}
          />
        )}
        {offers.map(offered => (
          <OfferCard
            key={offered.offer.record.id + offered.offer.record.updatedAt}
            offered={offered}
            onEdit={edit}
          />
        ))}
      </Sheet>
    </>
  );
}

function OfferCard(props: { offered: OpenOffer; onEdit: (edit: Edit) => void }): ReactElement {
  const { t } = useTranslation();
  const user = useUser()!;
  const { offer, standing, event } = props.offered;
  const title = [
    event && isNotebookEvent(event) && event.title,
    isRunEntry(offer.record) && t('notebook.run', { number: offer.record.runNumber }),
  ];
  return (
    <Card padded title={title.filter(Boolean).join(' · ')}>
      {!standing && (
        <Text size={14} color="fall">
          {t('notebook.offers.deleted')}
        </Text>
      )}
      <Text selectable size={14}>
        {offerLines(props.offered, scalesOf(user)).join('\n')}
      </Text>
      <FieldRow>
        <Button
          variant="warning"
          label={t('notebook.editor.discard')}
          onPress={() => props.onEdit(discardOffer(offer))}
        />
        <Button
          variant="secondary"
          label={t('notebook.offers.restore')}
          onPress={() => props.onEdit(restoreOffer(offer))}
        />
      </FieldRow>
    </Card>
  );
}
