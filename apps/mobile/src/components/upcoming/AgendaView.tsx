import { clsx } from "clsx";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import CalendarSearch from "lucide-react-native/icons/calendar-search";
import { useState } from "react";
import { FlatList, View } from "react-native";

import type { EventResponse } from "~/api/generated";
import { EnterView } from "~/components/ui/EnterView";
import { IconButton } from "~/components/ui/IconButton";
import { ScreenFrame } from "~/components/ui/ScreenFrame";
import { StatusBanner } from "~/components/ui/StatusBanner";
import { TabHeader } from "~/components/ui/TabHeader";
import { useAgenda } from "~/hooks/useAgenda";
import { useAgendaScroll } from "~/hooks/useAgendaScroll";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { useRefreshControl } from "~/hooks/useRefreshControl";
import { sizes } from "~/theme/tokens";
import { listConflictingEvents } from "~/utils/agenda";
import { includesDate } from "~/utils/date-ranges";
import { formatApiDate, parseApiDate } from "~/utils/event-times";
import { AgendaBanners } from "./AgendaBanners";
import { AgendaFooter } from "./AgendaFooter";
import { AgendaPlaceholder } from "./AgendaPlaceholder";
import { DayGroup, EmptyDays } from "./DayGroup";
import { DayStrip } from "./DayStrip";
import { EventSheets } from "./EventSheets";
import { MonthPickerSheet } from "./MonthPickerSheet";
import { RemovalOfferCard } from "./RemovalOfferCard";

// The list cannot scroll past its rendered groups, so the first render includes a full week.
const INITIAL_GROUP_COUNT = 7;
const CONTENT_STYLE = {
  flexGrow: 1,
  paddingTop: 4,
  paddingBottom: 32,
  paddingHorizontal: sizes.gutter,
};

export function AgendaView({ now }: { now: Date }) {
  const today = formatApiDate(now);
  const { formatDate, formatMonthYear } = useDateFormatter();
  const agenda = useAgenda(today);
  const { range, groups, list } = agenda;
  const { listRef, scrollProps, isScrolled, selectedDate, selectDate } = useAgendaScroll(agenda);
  const [openEvent, setOpenEvent] = useState<EventResponse | null>(null);
  const [isMonthPickerOpen, setIsMonthPickerOpen] = useState(false);
  // AgendaBanners shows the error.
  const refreshControl = useRefreshControl(() => agenda.refresh.mutateAsync().catch(() => null));
  const openMonthPicker = () => setIsMonthPickerOpen(true);

  function goToDate(date: string) {
    setIsMonthPickerOpen(false);
    if (includesDate(range, date)) selectDate(date);
    else agenda.setStartDate(date);
  }

  return (
    <ScreenFrame
      header={
        <TabHeader
          title="Upcoming"
          caption={formatMonthYear(parseApiDate(selectedDate))}
          action={
            <IconButton icon={CalendarSearch} label="Go to a date" onPress={openMonthPicker} />
          }
        />
      }
      scrollable={false}
    >
      <DayStrip
        startDate={range.start}
        today={today}
        selectedDate={selectedDate}
        eventsByDate={agenda.eventsByDate}
        onSelect={selectDate}
      />
      <View className={clsx("h-px", isScrolled && "bg-subtle")} />
      <FlatList
        key={range.start}
        ref={listRef}
        data={groups}
        keyExtractor={(group) => group.start}
        renderItem={({ item: group, index }) => (
          <EnterView index={index}>
            {index > 0 && group.events.length === 0 ? (
              <EmptyDays group={group} />
            ) : (
              <DayGroup group={group} now={now} onOpenEvent={setOpenEvent} />
            )}
          </EnterView>
        )}
        ListHeaderComponent={
          <>
            {!agenda.startsToday && (
              <StatusBanner
                tone="brand"
                icon={CalendarRange}
                title={`From ${formatDate(parseApiDate(range.start))}`}
                link={{ label: "Back to today", onPress: () => agenda.setStartDate(today) }}
                className="mb-2"
              />
            )}
            <AgendaBanners agenda={agenda} now={now} />
            {list?.removalOffers.map((offer) => (
              <RemovalOfferCard key={offer.id} offer={offer} />
            ))}
          </>
        }
        ListEmptyComponent={
          <AgendaPlaceholder agenda={agenda} onOpenMonthPicker={openMonthPicker} />
        }
        ListFooterComponent={groups.length > 0 ? <AgendaFooter agenda={agenda} /> : null}
        scrollEnabled={groups.length > 0 || !agenda.isLoading}
        initialNumToRender={INITIAL_GROUP_COUNT}
        maxToRenderPerBatch={5}
        refreshControl={refreshControl}
        indicatorStyle="white"
        contentContainerStyle={CONTENT_STYLE}
        {...scrollProps}
      />
      {isMonthPickerOpen && (
        <MonthPickerSheet
          today={today}
          selectedDate={selectedDate}
          onSelect={goToDate}
          onClose={() => setIsMonthPickerOpen(false)}
        />
      )}
      {openEvent && (
        <EventSheets
          event={openEvent}
          conflictingEvents={listConflictingEvents(openEvent, list?.events ?? [])}
          onClose={() => setOpenEvent(null)}
        />
      )}
    </ScreenFrame>
  );
}
