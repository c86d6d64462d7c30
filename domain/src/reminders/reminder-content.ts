import { COMPONENT_KIND_LABELS } from "../records/index.ts";
import { buildComponentPath, formatTaskStatus, type ServiceProgress } from "../service/index.ts";

const SERVICE_TAB_PATH = "/service";
const MAX_LISTED_TASKS = 4;

export interface ReminderContent {
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

function joinLines(lines: readonly string[]): string {
  const omittedCount = lines.length - MAX_LISTED_TASKS;
  const listedLines = lines.slice(0, MAX_LISTED_TASKS);
  return (omittedCount > 0 ? [...listedLines, `and ${omittedCount} more`] : listedLines).join("\n");
}

/** Tasks of one component open that component. Tasks of several open the Service tab. */
export function buildReminderContent(
  progressList: readonly [ServiceProgress, ...ServiceProgress[]],
): ReminderContent {
  const [{ bike, component }] = progressList;
  if (progressList.every((progress) => progress.component.id === component.id)) {
    return {
      title: `${bike.name}: ${component.kind} service`,
      body: joinLines(progressList.map(formatTaskStatus)),
      path: buildComponentPath(component),
    };
  }

  const isOneBike = progressList.every((progress) => progress.bike.id === bike.id);
  const formatLine = (progress: ServiceProgress) => {
    const { kind } = progress.component;
    const subject = isOneBike ? COMPONENT_KIND_LABELS[kind] : `${progress.bike.name} ${kind}`;
    return `${subject} · ${formatTaskStatus(progress)}`;
  };
  const title = `${progressList.length} service tasks`;
  return {
    title: isOneBike ? `${bike.name}: ${title}` : title,
    body: joinLines(progressList.map(formatLine)),
    path: SERVICE_TAB_PATH,
  };
}
