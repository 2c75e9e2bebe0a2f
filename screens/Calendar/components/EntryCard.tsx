import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Glyph } from '@/components/Glyph';
import { IconTile } from '@/components/IconTile';
import { Touch } from '@/components/Touch';
import { useFormat, useZone } from '@/hooks/useFormat';
import { zoneAtOffset } from '@/rules/calendar';
import { minuteOf } from '@/rules/time';
import { t } from '@/services/i18n';
import { themedStyles } from '@/theme';
import { RADIUS, SPACE } from '@/theme/tokens';
import type { TimelineEntry } from '@/types/calendar';
import { entryWording } from '../entryWording';
import { useDayActions } from '../useDayActions';

type Props = { entry: TimelineEntry };

/** One line of the timeline: its time on a rail, and a card beside it. */
export const EntryCard = ({ entry }: Props): ReactElement => {
  const styles = useStyles();
  const format = useFormat();
  const { icon, tone, title, detail } = entryWording(entry, useZone());
  const time = format.clock(minuteOf(entry.at, zoneAtOffset(entry.utcOffset)));
  const open = useDayActions().opener(entry, t('calendar.entry.name', { time, title }));
  const prompt = entry.type === 'unlogged' ? t('calendar.entry.tookIt') : null;

  const content = (
    <>
      <IconTile icon={icon} tone={tone} size={36} />
      <View style={styles.words}>
        <AppText variant="strong" numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="small" color={entry.type === 'unlogged' ? tone : 'muted'} numberOfLines={5}>
          {detail}
        </AppText>
        {prompt && (
          <AppText variant="label" color="accent">
            {prompt}
          </AppText>
        )}
      </View>
    </>
  );

  return (
    <View role="listitem" style={styles.line}>
      <View aria-hidden={open !== undefined} style={styles.rail}>
        <AppText variant="caption" color="muted" tabular centered maxFontSizeMultiplier={1.2}>
          {time}
        </AppText>
        <View style={styles.thread} />
      </View>
      {open ? (
        <Touch
          aria-label={[time, title, detail, prompt].filter(Boolean).join(', ')}
          onPress={open}
          style={styles.card}
        >
          {content}
          <Glyph icon={ChevronRight} size={18} color="muted" />
        </Touch>
      ) : (
        <View accessible style={styles.card}>
          {content}
        </View>
      )}
    </View>
  );
};

const useStyles = themedStyles(({ colors, textScale }) => ({
  line: { flexDirection: 'row', gap: SPACE.sm },
  rail: { width: 42 * textScale, alignItems: 'center', gap: SPACE.xs, paddingTop: SPACE.xs },
  thread: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.line },
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm + 2,
    padding: SPACE.md,
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  words: { flex: 1, minWidth: 0 },
}));
