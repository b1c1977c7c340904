import type { GlanceTimelineEntry } from '../../src/contracts/glancePayload';
import type { ThemePreference } from '../../src/domain/settings';
import type { BackgroundTask } from '../../src/services/background/BackgroundTask';
import type { Display } from '../../src/services/display/Display';
import type { Feedback, ProblemReport } from '../../src/services/feedback/Feedback';
import type { Sharing } from '../../src/services/sharing/Sharing';
import type { Watch } from '../../src/services/watch/Watch';
import type { Widgets } from '../../src/services/widgets/Widgets';

// Fakes that only record what the app hands to them.

export class FakeBackgroundTask implements BackgroundTask {
  handler: (() => Promise<void>) | null = null;
  isRegistered = false;

  defineHandler(handler: () => Promise<void>): void {
    this.handler = handler;
  }

  async setRegistered(isRegistered: boolean): Promise<void> {
    this.isRegistered = isRegistered;
  }
}

export class FakeDisplay implements Display {
  isFullBrightness = false;
  isSplashScreenVisible = true;
  theme: ThemePreference | null = null;

  async setFullBrightness(isEnabled: boolean): Promise<void> {
    this.isFullBrightness = isEnabled;
  }

  applyTheme(preference: ThemePreference): void {
    this.theme = preference;
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }
}

export class FakeFeedback implements Feedback {
  readonly reports: ProblemReport[] = [];
  reviewPageCount = 0;

  async sendReport(report: ProblemReport): Promise<boolean> {
    this.reports.push(report);
    return true;
  }

  async openReviewPage(): Promise<void> {
    this.reviewPageCount += 1;
  }
}

export class FakeSharing implements Sharing {
  readonly csvFiles: { fileName: string; csvText: string }[] = [];
  imageCount = 0;
  clipboardText = '';

  async shareCsv(fileName: string, csvText: string): Promise<void> {
    this.csvFiles.push({ fileName, csvText });
  }

  async shareViewAsImage(): Promise<void> {
    this.imageCount += 1;
  }

  async copyText(text: string): Promise<void> {
    this.clipboardText = text;
  }
}

export class FakeTimelineReceiver implements Widgets, Watch {
  timeline: GlanceTimelineEntry[] = [];

  async replaceTimeline(entries: GlanceTimelineEntry[]): Promise<void> {
    this.timeline = entries;
  }
}
