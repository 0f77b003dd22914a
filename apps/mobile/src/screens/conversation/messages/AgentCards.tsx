import type { Card, ProductCard } from '@live-chat/protocol';
import { formatPrice } from '@live-chat/sync';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card as Box } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useLocale, useStrings, type Translate } from '../../../i18n';
import { makeStyles, useTheme } from '../../../theme';
import { isWebAddress, openWebAddress } from '../web-links';

/** What the visitor was shown under an answer of the agent's. */
export function AgentCards({ cards }: { cards: readonly Card[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.cards}>
      {cards.map((card, index) => (
        <CardView key={index} card={card} />
      ))}
    </View>
  );
}

function CardView({ card }: { card: Card }): ReactElement {
  const styles = useStyles();
  switch (card.type) {
    case 'product':
      return <Product product={card} />;
    case 'button':
      return (
        <View style={styles.button}>
          <LinkButton label={card.label} url={card.url} />
        </View>
      );
    case 'quick_replies':
      return <QuickReplies options={card.options} />;
  }
}

function Product({ product }: { product: ProductCard }): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const locale = useLocale();
  const { colors } = useTheme();
  const { title, imageUrl, pageUrl } = product;
  return (
    <Box style={styles.product}>
      <View aria-hidden style={styles.photoFrame}>
        <Icon name="image" color={colors.faintText} />
        {isWebAddress(imageUrl) && (
          <Image source={imageUrl} recyclingKey={imageUrl} alt="" style={styles.photo} />
        )}
      </View>
      <View style={styles.facts}>
        <Text selectable variant="small" weight="semibold">
          {title}
        </Text>
        <Text selectable variant="small">
          {formatPrice(product, locale)}
        </Text>
        <Text variant="caption" tone={product.inStock ? 'faint' : 'error'}>
          {describeStock(product, t)}
        </Text>
      </View>
      {pageUrl !== null && <LinkButton label={t('conversation.product.view')} url={pageUrl} />}
    </Box>
  );
}

function describeStock({ inStock, stock }: ProductCard, t: Translate): string {
  if (!inStock) return t('conversation.product.outOfStock');
  if (stock === null || stock < 1) return t('conversation.product.inStock');
  return t('conversation.product.stockCount', { count: stock });
}

function LinkButton({ label, url }: { label: string; url: string }): ReactElement {
  return (
    <Button
      compact
      variant="outline"
      label={label}
      disabled={!isWebAddress(url)}
      onPress={() => openWebAddress(url)}
    />
  );
}

/** These are the visitor's to tap, so here they are only shown. */
function QuickReplies({ options }: { options: readonly string[] }): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  return (
    <View role="group" aria-label={t('conversation.quickReplies')} style={styles.options}>
      {options.map((option, index) => (
        <Text key={index} variant="small" tone="secondary" style={styles.option}>
          {option}
        </Text>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  cards: { gap: space.sm, marginTop: space.xs },
  product: { maxWidth: size.form, flexDirection: 'row', alignItems: 'center', padding: 10 },
  photoFrame: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    overflow: 'hidden',
    backgroundColor: colors.selected,
  },
  photo: { position: 'absolute', width: '100%', height: '100%' },
  facts: { flex: 1 },
  button: { alignSelf: 'flex-start', maxWidth: '100%' },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: 16,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
