export interface ProblemReport {
  recipient: string;
  subject: string;
  body: string;
}

export interface Feedback {
  /** Resolves to false when the user cancels. */
  sendReport: (report: ProblemReport) => Promise<boolean>;
  openReviewPage: () => Promise<void>;
}
