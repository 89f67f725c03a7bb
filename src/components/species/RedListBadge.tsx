import { useTranslation } from 'react-i18next';

import { BAR_MAX_FONT_SCALE } from '~/components/ui/AppText';
import { Tag, type TagTone } from '~/components/ui/Tag';
import type { RedListCategory } from '~/lib/species';

const TONE_BY_CATEGORY: Record<RedListCategory, TagTone> = {
  EX: 'danger',
  EW: 'danger',
  CR: 'danger',
  EN: 'danger',
  VU: 'warning',
  NT: 'muted',
  LC: 'success',
  DD: 'muted',
};

interface RedListBadgeProps {
  category: RedListCategory;
  variant: 'code' | 'name';
}

export function RedListBadge({ category, variant }: RedListBadgeProps) {
  const { t } = useTranslation();
  const label =
    variant === 'code' ? category : t('species.redList', { category: t(`redList.${category}`) });
  return (
    <Tag
      tone={TONE_BY_CATEGORY[category]}
      label={label}
      maxFontSizeMultiplier={variant === 'code' ? BAR_MAX_FONT_SCALE : undefined}
    />
  );
}
