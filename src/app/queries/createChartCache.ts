import { type Chart, countStatuses, isCounted, type Participant } from '../../entities/chart';
import type { StudentId } from '../../entities/ids';
import type { StatusEvent } from '../../entities/markEvent';
import type { StatusCounts } from '../../entities/status';

type Listener = () => void;
type Unsubscribe = () => void;

export type ChartSummary = { counts: StatusCounts; lastAction: StatusEvent[] };

/** A loaded chart with one observable entry per seat, so that a tap costs the same in a room of any size. */
export type ChartCache = {
  /** As loaded. Current statuses come from `getParticipant`. */
  chart: Chart;
  getParticipant: (studentId: StudentId) => Participant;
  getSummary: () => ChartSummary;
  subscribeToStudents: (studentIds: readonly StudentId[], listener: Listener) => Unsubscribe;
  subscribeToSummary: (listener: Listener) => Unsubscribe;
  /** `events` are the committed events of one action. */
  applyAction: (events: StatusEvent[]) => void;
};

const SUMMARY_TOPIC = 'summary';

export const createChartCache = (chart: Chart): ChartCache => {
  const participants = new Map(chart.participants.map((participant) => [participant.id, participant]));
  const listenersByTopic = new Map<string, Set<Listener>>();
  let summary: ChartSummary = { counts: countStatuses(chart.participants), lastAction: chart.lastAction };

  const getParticipant = (studentId: StudentId): Participant => {
    const participant = participants.get(studentId);
    if (!participant) throw new Error(`studentId ${studentId} is not a participant of session ${chart.session.id}`);
    return participant;
  };

  const subscribeToTopics = (topics: readonly string[], listener: Listener): Unsubscribe => {
    for (const topic of topics)
      listenersByTopic.set(topic, (listenersByTopic.get(topic) ?? new Set<Listener>()).add(listener));
    return () => topics.forEach((topic) => listenersByTopic.get(topic)?.delete(listener));
  };

  const notifyTopic = (topic: string): void => listenersByTopic.get(topic)?.forEach((listener) => listener());

  return {
    chart,
    getParticipant,
    getSummary: () => summary,
    subscribeToStudents: subscribeToTopics,
    subscribeToSummary: (listener) => subscribeToTopics([SUMMARY_TOPIC], listener),
    applyAction: (events) => {
      if (events.length === 0) return;
      const counts = { ...summary.counts };
      for (const { studentId, to } of events) {
        const previous = getParticipant(studentId);
        const next = { ...previous, status: to };
        if (isCounted(previous)) counts[previous.status] -= 1;
        if (isCounted(next)) counts[next.status] += 1;
        participants.set(studentId, next);
        notifyTopic(studentId);
      }
      summary = { counts, lastAction: events };
      notifyTopic(SUMMARY_TOPIC);
    },
  };
};
