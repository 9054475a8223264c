import type { LucideIcon } from "lucide-react-native";
import CircleArrowUp from "lucide-react-native/icons/circle-arrow-up";
import FileSearch from "lucide-react-native/icons/file-search";
import FileX from "lucide-react-native/icons/file-x";
import HardDrive from "lucide-react-native/icons/hard-drive";
import type { Tone } from "@/components/tones";
import type { LoadFailure } from "@/persistence/project-repository";

export const LOAD_FAILURE_STYLES: Record<LoadFailure["status"], { icon: LucideIcon; tone: Tone }> = {
  notFound: { icon: FileSearch, tone: "info" },
  unreadable: { icon: FileX, tone: "error" },
  newerVersion: { icon: CircleArrowUp, tone: "warning" },
  readFailed: { icon: HardDrive, tone: "error" },
};
