import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/Button';
import { Loaded } from '@/components/Loaded';
import { Page, PAGE_CONTENT } from '@/components/Page';
import { loadMonth } from '@/db/calendar';
import type { Db } from '@/db/sql';
import { useDosePresent } from '@/hooks/useDosePresent';
import { useToday } from '@/hooks/useFormat';
import { useQuery } from '@/hooks/useQuery';
import { calendarDays } from '@/rules/calendar';
import { startOfMonth } from '@/rules/time';
import { t } from '@/services/i18n';
import { themedStyles } from '@/theme';
import { RADIUS, SPACE } from '@/theme/tokens';
import type { Day } from '@/types/time';
import { DayPanel } from './components/DayPanel';
import { MonthBar } from './components/MonthBar';
import { Weeks } from './components/Weeks';
import { usePanelReveal } from './usePanelReveal';
import { useSelectedDay } from './useSelectedDay';

export const CalendarScreen = (): ReactElement => {
  const styles = useStyles();
  const today = useToday();
  const present = useDosePresent();
  const { zone } = present;
  const { selected, select, openMonth, turn } = useSelectedDay();
  const { scrollProps, onGridLayout, reveal } = usePanelReveal();

  const month = startOfMonth(selected);
  const query = useQuery(useCallback((db: Db) => loadMonth(db, month, zone), [month, zone]));
  const { data } = query;
  const days = useMemo(() => data && calendarDays(data, present), [data, present]);

  // The old month stays until the new one has loaded, so that no day is ever drawn as empty by mistake.
  const [shown, setShown] = useState(selected);
  if (shown !== selected && (!data || data.first === month)) setShown(selected);
  const content = days?.find(({ day }) => day === shown);

  const openDay = useCallback(
    (day: Day) => {
      select(day);
      reveal();
    },
    [select, reveal],
  );

  return (
    <Page
      title={t('common.tabs.Calendar')}
      scroll={false}
      actions={
        shown !== today && (
          <Button
            kind="plain"
            compact
            label={t('common.today')}
            spokenLabel={t('calendar.backToToday')}
            onPress={() => select(today)}
          />
        )
      }
    >
      <ScrollView {...scrollProps} style={styles.scroll} contentContainerStyle={styles.content}>
        <MonthBar month={startOfMonth(shown)} onChoose={openMonth} onTurn={turn} />
        <Loaded query={query}>
          {() =>
            days &&
            content && (
              <>
                <View onLayout={onGridLayout}>
                  <Weeks days={days} selected={shown} onSelect={openDay} onTurn={turn} />
                </View>
                <View style={styles.panel}>
                  <DayPanel content={content} />
                </View>
              </>
            )
          }
        </Loaded>
      </ScrollView>
    </Page>
  );
};

// The grid scrolls away with the panel, or a small phone would have no room left for the timeline.
const useStyles = themedStyles(({ colors }) => ({
  scroll: { backgroundColor: colors.page },
  content: { flexGrow: 1 },
  panel: {
    ...PAGE_CONTENT,
    flexGrow: 1,
    paddingBottom: SPACE.xl,
    backgroundColor: colors.panel,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
  },
}));
