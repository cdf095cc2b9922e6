import { useRouter } from "expo-router";
import Bookmark from "lucide-react-native/icons/bookmark";
import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import Repeat from "lucide-react-native/icons/repeat";
import { View } from "react-native";

import type { RoutineResponse } from "~/api/generated";
import { IconTile } from "~/components/ui/IconTile";
import { InlineMessage } from "~/components/ui/InlineMessage";
import { ListGroup } from "~/components/ui/ListGroup";
import { ListRow } from "~/components/ui/ListRow";
import { QueryStatusBanner } from "~/components/ui/QueryStatusBanner";
import { ScreenFrame } from "~/components/ui/ScreenFrame";
import { Section, SectionHeading } from "~/components/ui/SectionHeading";
import { StateMessage } from "~/components/ui/StateMessage";
import { TabHeader } from "~/components/ui/TabHeader";
import { useDateFormatter } from "~/hooks/useDateFormatter";
import { useRoutines } from "~/hooks/useRoutines";
import { describeRoutine } from "~/utils/routine-descriptions";
import { CardGrid } from "./CardGrid";
import { RoutineCard, RoutineCardSkeleton } from "./RoutineCard";

const SKELETON_CARD_COUNT = 6;

export function RoutinesScreen() {
  const query = useRoutines();

  return (
    <ScreenFrame
      header={<TabHeader title="Routines" caption="Set once, repeats weekly" />}
      onRefresh={query.refetch}
      contentClassName="gap-5"
    >
      <QueryStatusBanner query={query} subject="your routines" />
      {query.data && <RoutineGallery routines={query.data} />}
      {query.isLoading && <GallerySkeleton />}
      {!query.data && !query.isLoading && (
        <StateMessage
          icon={Repeat}
          tone="warning"
          title="Can’t show routines yet"
          message="They’ll be here as soon as we can load them."
        />
      )}
    </ScreenFrame>
  );
}

function RoutineGallery({ routines }: { routines: RoutineResponse[] }) {
  const router = useRouter();
  const formatter = useDateFormatter();
  const ownRoutines = routines.filter(({ ownerId }) => ownerId !== null);
  const templates = routines.filter(({ ownerId }) => ownerId === null);
  const openRoutine = (routine: RoutineResponse) => router.navigate(`/routine/${routine.id}`);

  return (
    <View className="gap-5 pt-1.5">
      {ownRoutines.length > 0 && (
        <Section title="Yours">
          <ListGroup>
            {ownRoutines.map((routine) => (
              <ListRow
                key={routine.id}
                title={routine.name}
                subtitle={describeRoutine(routine, formatter)}
                leading={<IconTile icon={Bookmark} tone="brand" />}
                chevron
                onPress={() => openRoutine(routine)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <Section title="Ready-made">
        <CardGrid>
          {templates.map((routine) => (
            <RoutineCard key={routine.id} routine={routine} onPress={() => openRoutine(routine)} />
          ))}
        </CardGrid>
      </Section>
      <InlineMessage icon={BookmarkPlus} className="px-1">
        To make your own, capture some events and choose “Save as a routine” from the menu in
        Review.
      </InlineMessage>
    </View>
  );
}

function GallerySkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="pt-1.5">
      <SectionHeading title="Ready-made" />
      <CardGrid>
        {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
          <RoutineCardSkeleton key={index} />
        ))}
      </CardGrid>
    </View>
  );
}
