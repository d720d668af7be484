import type { EventType } from "@coach/domain";
import { ALL_TIME, type CalendarEvent, eventsBetween, searchEvents } from "@coach/domain/calendar";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EventRow } from "@/components/calendar/EventRow";
import { TypeFilter } from "@/components/calendar/TypeFilter";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { TextField } from "@/components/ui/TextField";
import { useToday } from "@/hooks/useClock";
import { useRecords } from "@/hooks/useTeam";

export function EventSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const [query, setQuery] = useState("");
  const [type, setType] = useState<EventType>();
  const events = useMemo(() => eventsBetween(records, ALL_TIME), [records]);

  // Headings are strings among the events. What is nearest to today comes first under each.
  const items = useMemo(() => {
    const found = searchEvents(events, query).filter((event) => !type || event.type === type);
    const section = (title: string, within: CalendarEvent[]): (string | CalendarEvent)[] =>
      within.length > 0 ? [title, ...within] : [];
    return [
      ...section(
        t("calendar.search.upcoming"),
        found.filter(({ day }) => day >= today),
      ),
      ...section(t("calendar.search.past"), found.filter(({ day }) => day < today).reverse()),
    ];
  }, [events, query, type, today, t]);

  return (
    <Screen title={t("calendar.search.title")} scroll={false}>
      <TextField
        autoFocus
        autoCorrect={false}
        returnKeyType="search"
        label={t("calendar.search.label")}
        value={query}
        onChange={setQuery}
      />
      <TypeFilter compact type={type} onChange={setType} />
      <FlashList
        data={items}
        extraData={records}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        keyExtractor={(item) => (typeof item === "string" ? item : item.id)}
        getItemType={(item) => typeof item}
        ListEmptyComponent={
          <EmptyState icon="search" title={t("calendar.search.none")} message={t("calendar.search.noneHint")} />
        }
        renderItem={({ item }) => (
          <View style={{ paddingBottom: 8 }}>
            {typeof item === "string" ? (
              <SectionTitle title={item} />
            ) : (
              <EventRow event={item} records={records} dateStyle="date" />
            )}
          </View>
        )}
      />
    </Screen>
  );
}
