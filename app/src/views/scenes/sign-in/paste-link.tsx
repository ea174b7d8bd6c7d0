import { useNavigation } from '@react-navigation/native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { APP_SCHEME, stackPaths } from '~/lib/nav/linking';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { FormField } from '~/views/components/text-field';

/** Mail filters wrap a link in one of their own, which leaves it percent-encoded. */
const TOKEN = new RegExp(`${stackPaths.MagicLink}(?:\\?|%3F)token(?:=|%3D)([\\w-]+)`, 'i');

/** A wrapper that hides the link altogether is opened in the browser, whose page hands it back. */
async function tokenIn(pasted: string): Promise<string | undefined> {
  const token = TOKEN.exec(pasted)?.[1];
  if (token || Platform.OS === 'web' || !/^https:\/\/\S+$/.test(pasted)) return token;
  const outcome = await openAuthSessionAsync(pasted, APP_SCHEME + stackPaths.MagicLink);
  return outcome.type === 'success' ? TOKEN.exec(outcome.url)?.[1] : undefined;
}

/** Mail opens a link in the browser, which shares no session with a phone or home-screen app. */
export function PasteLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [shown, setShown] = useState(false);
  const { control, handleSubmit, setError } = useForm({ defaultValues: { link: '' } });
  const open = handleSubmit(async ({ link }) => {
    const token = await tokenIn(link.trim()).catch(() => undefined);
    if (token) navigation.navigate('MagicLink', { token });
    else setError('link', { message: t('account.link.notALink') });
  });

  if (!shown) {
    return <Button variant="link" label={t('account.link.paste')} onPress={() => setShown(true)} />;
  }
  return (
    <Card padded>
      <FormField
        control={control}
        name="link"
        label={t('account.link.field')}
        hint={t('account.link.fieldHint')}
        autoFocus
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={() => void open()}
      />
      <Button needsNetwork variant="secondary" label={t('account.link.use')} onPress={open} />
    </Card>
  );
}
