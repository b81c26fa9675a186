/** The item that a tap on a notification opens. Without either id it opens My Schedule. */
export interface NotificationTarget {
  eventId: string;
  sessionId: string | null;
  meetingId?: string;
}

export interface Reminder {
  id: string;
  /** Epoch milliseconds. */
  triggersAt: number;
  title: string;
  body: string;
  target: NotificationTarget;
}
