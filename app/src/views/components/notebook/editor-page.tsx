import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Editor } from '~/hooks/use-editor';
import { Banner } from '../banner';
import { Button } from '../button';
import { Dialog } from '../dialog';
import { IconButton } from '../icon-button';
import { Page } from '../page';

interface Props {
  editor: Editor;
  saveLabel: string;
  onSave: () => void;
  /** Left out for an entry that is not stored yet. */
  deletion?: { label: string; title: string; message: string; onConfirm: () => void };
  children: ReactNode;
}

/** Save is also in the header, where the keyboard never covers it. */
function useHeaderSave(onSave: () => void): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const latest = useRef(onSave);
  useEffect(() => {
    latest.current = onSave;
  });
  useEffect(() => {
    const save = (): void => latest.current();
    navigation.setOptions({
      headerRight: () => (
        <IconButton icon="checkmark" color="onBrand" label={t('common.save')} onPress={save} />
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, t]);
}

export function EditorPage({ editor, saveLabel, onSave, deletion, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [deleting, setDeleting] = useState(false);
  useHeaderSave(onSave);

  return (
    <>
      {editor.resumed && !editor.failed && (
        <Banner icon="create-outline" message={t('notebook.editor.resumed')} />
      )}
      {editor.failed && <Banner icon="warning" message={t('notebook.editor.notStored')} />}
      <Page>
        {children}
        <Button label={saveLabel} busy={editor.busy} onPress={onSave} />
        {deletion && (
          <Button
            variant="secondary"
            icon="trash-outline"
            label={deletion.label}
            onPress={() => setDeleting(true)}
          />
        )}
      </Page>
      {deletion && (
        <Dialog
          visible={deleting}
          title={deletion.title}
          message={deletion.message}
          onCancel={() => setDeleting(false)}
          confirm={{
            variant: 'danger',
            label: t('common.delete'),
            onPress: () => {
              setDeleting(false);
              deletion.onConfirm();
            },
          }}
        />
      )}
      {editor.leaving && (
        <Dialog
          visible
          title={t('notebook.editor.discardTitle')}
          message={t('notebook.editor.discardMessage')}
          cancelLabel={t('notebook.editor.keepEditing')}
          onCancel={editor.leaving.stay}
          confirm={{
            variant: 'danger',
            label: t('notebook.editor.discard'),
            onPress: editor.leaving.discard,
          }}
        />
      )}
    </>
  );
}
