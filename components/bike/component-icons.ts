import type { ComponentKind } from "@detent/domain/records";
import type { LucideIcon } from "lucide-react-native";
import ArrowDownToLine from "lucide-react-native/icons/arrow-down-to-line";
import Cog from "lucide-react-native/icons/cog";
import Cylinder from "lucide-react-native/icons/cylinder";
import Disc3 from "lucide-react-native/icons/disc-3";
import FoldVertical from "lucide-react-native/icons/fold-vertical";

export const COMPONENT_KIND_ICONS: Record<ComponentKind, LucideIcon> = {
  fork: FoldVertical,
  shock: Cylinder,
  dropper: ArrowDownToLine,
  brakes: Disc3,
  drivetrain: Cog,
};
