import { BUBBLE_STYLES, LIMITS, type Site } from '@live-chat/protocol';
import { bubbleTheme, hexColorOf } from '@live-chat/protocol/bubble-theme';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { InlineError } from '../../components/InlineError';
import { Page } from '../../components/Page';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useChangeSite } from '../../hooks/useSites';
import { useStrings } from '../../i18n';
import { openInstall } from '../../navigation/actions';
import { BubblePreview } from './bubble/BubblePreview';
import { ColorField } from './bubble/ColorField';
import { useBubbleDraft } from './bubble/useBubbleDraft';
import { WithSite } from './WithSite';

export function BubbleScreen({ siteId }: { siteId: string }): ReactElement {
  return (
    <WithSite ownerOnly siteId={siteId}>
      {(site) => <BubbleForm site={site} />}
    </WithSite>
  );
}

function BubbleForm({ site }: { site: Site }): ReactElement {
  const t = useStrings();
  const save = useChangeSite(site.id);
  const { bubbleStyle, edit, settle, ...typed } = useBubbleDraft(site);
  const color = hexColorOf(typed.color);
  const welcomeMessage = typed.welcomeMessage.trim();
  const isTooLong = welcomeMessage.length > LIMITS.welcomeMessage;
  const isChanged =
    bubbleStyle !== site.bubbleStyle ||
    color !== hexColorOf(site.color) ||
    welcomeMessage !== site.welcomeMessage;
  const counts = { length: welcomeMessage.length, limit: LIMITS.welcomeMessage };

  function submit(): void {
    if (color === null) return;
    // Not `onSuccess`, which is skipped if the screen has been left meanwhile.
    save.mutateAsync({ bubbleStyle, color, welcomeMessage }).then(settle, () => undefined);
  }

  return (
    <Page title={t('sites.bubble.title')} onBack={() => openInstall(site.id)}>
      <BubblePreview
        siteName={site.name}
        welcomeMessage={welcomeMessage}
        theme={bubbleTheme(bubbleStyle, color ?? site.color)}
      />
      <Segments
        label={t('sites.bubble.style')}
        values={BUBBLE_STYLES}
        nameOf={(style) => t(`sites.bubble.styles.${style}`)}
        chosen={bubbleStyle}
        onChoose={(style) => edit({ bubbleStyle: style })}
      />
      <ColorField text={typed.color} onChange={(text) => edit({ color: text })} />
      <Field
        multiline
        label={t('sites.bubble.welcome')}
        hint={t('sites.bubble.welcomeHint', counts)}
        error={isTooLong ? t('sites.bubble.welcomeTooLong', counts) : undefined}
        value={typed.welcomeMessage}
        onChangeText={(text) => edit({ welcomeMessage: text })}
      />
      <InlineError error={save.error} />
      <Button
        label={t('sites.bubble.save')}
        disabled={!isChanged || color === null || isTooLong}
        busy={save.isPending}
        onPress={submit}
      />
      <Text role="status" variant="small" tone={isChanged ? 'accent' : 'agent'}>
        {isChanged ? t('sites.bubble.unsaved') : save.isSuccess && t('sites.bubble.saved')}
      </Text>
    </Page>
  );
}
