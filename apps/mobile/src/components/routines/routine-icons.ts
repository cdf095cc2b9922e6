import type { LucideIcon } from "lucide-react-native";
import Backpack from "lucide-react-native/icons/backpack";
import BookOpen from "lucide-react-native/icons/book-open";
import CookingPot from "lucide-react-native/icons/cooking-pot";
import MoonStar from "lucide-react-native/icons/moon-star";
import Music from "lucide-react-native/icons/music";
import Recycle from "lucide-react-native/icons/recycle";
import Repeat from "lucide-react-native/icons/repeat";
import Sandwich from "lucide-react-native/icons/sandwich";
import School from "lucide-react-native/icons/school";
import ShoppingBasket from "lucide-react-native/icons/shopping-basket";
import Volleyball from "lucide-react-native/icons/volleyball";

import { colors } from "~/theme/tokens";

interface RoutineIcon {
  icon: LucideIcon;
  color: string;
}

const { blue, cyan, pink, violet } = colors.calendar;

const ICONS_BY_ROUTINE_ID: Partial<Record<string, RoutineIcon>> = {
  "after-school-pickup": { icon: Backpack, color: cyan },
  "meal-planning": { icon: CookingPot, color: pink },
  "homework-time": { icon: BookOpen, color: blue },
  "sports-practice": { icon: Volleyball, color: violet },
  "bedtime-story": { icon: MoonStar, color: violet },
  "weekly-shop": { icon: ShoppingBasket, color: cyan },
  "school-drop-off": { icon: School, color: pink },
  "bins-out": { icon: Recycle, color: blue },
  "music-practice": { icon: Music, color: cyan },
  "pack-lunches": { icon: Sandwich, color: pink },
};

/** A newer server may list a template that has no icon here. */
export function getRoutineIcon(routineId: string): RoutineIcon {
  return ICONS_BY_ROUTINE_ID[routineId] ?? { icon: Repeat, color: blue };
}
