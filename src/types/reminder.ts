/** The item that a tap on a notification opens. Without `sessionId` it opens My Schedule. */
export interface NotificationTarget {
  eventId: string;
  sessionId: string | null;
}

export interface Reminder {
  id: string;
  /** Epoch milliseconds. */
  triggersAt: number;
  title: string;
  body: string;
  target: NotificationTarget;
}
