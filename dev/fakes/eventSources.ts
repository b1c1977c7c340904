import { createEmitter } from './createEmitter';
import type { Connectivity } from '../../src/services/connectivity/Connectivity';
import type { Lifecycle, LifecycleState } from '../../src/services/lifecycle/Lifecycle';
import type { Links } from '../../src/services/links/Links';

export class FakeConnectivity implements Connectivity {
  private isConnected = true;
  private readonly changes = createEmitter<boolean>();

  subscribe(listener: (isConnected: boolean) => void): () => void {
    listener(this.isConnected);
    return this.changes.subscribe(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.changes.emit(isConnected);
  }
}

export class FakeLifecycle implements Lifecycle {
  private state: LifecycleState = 'active';
  private readonly changes = createEmitter<LifecycleState>();
  readonly subscribe = this.changes.subscribe;

  getState(): LifecycleState {
    return this.state;
  }

  setState(state: LifecycleState): void {
    this.state = state;
    this.changes.emit(state);
  }
}

export class FakeLinks implements Links {
  launchUrl: string | null = null;
  readonly incomingUrls = createEmitter<string>();
  readonly openedUrls: string[] = [];

  subscribe(listener: (url: string) => void): () => void {
    if (this.launchUrl) listener(this.launchUrl);
    this.launchUrl = null;
    return this.incomingUrls.subscribe(listener);
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  openSystemSettings(): Promise<void> {
    return this.openUrl('app-settings:');
  }
}
