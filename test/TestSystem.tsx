import { createTestServices, TODAY } from '@gout/mobile/test/createTestServices';
import { DevApp } from '@gout/mobile/dev/DevApp';
import { resumeApp } from '@gout/mobile/test/userActions';
import { act, cleanupAsync, renderAsync } from '@testing-library/react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { TestServer } from '../apps/server/test/TestServer';
import { fetchOverHttp } from './fetchOverHttp';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const MemoizedApp = memo(DevApp);

/** Hides every App but the selected one from `screen`, so the shared user actions apply to it. */
function RunningApps({ store }) {
  const { phones, selectedPhone } = useStore(store);
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <View>
        {phones.map((phone) => (
          <View key={phone.databaseDirectory} aria-hidden={phone !== selectedPhone}>
            <MemoizedApp services={phone} />
          </View>
        ))}
      </View>
    </SafeAreaInsetsContext>
  );
}

/** The real server, and real App instances that reach it over HTTP. A phone is its fake services. */
export class TestSystem {
  server;
  private readonly store = createStore(() => ({ phones: [], selectedPhone: null }));

  /** Gives each test of the file a new server. `serverOptions` are those of `TestServer`. */
  registerHooks(serverOptions = {}) {
    beforeEach(async () => {
      // Responses arrive at any time, so state updates outside `act` are expected.
      globalThis.IS_REACT_ACT_ENVIRONMENT = false;
      this.server = new TestServer(serverOptions);
      this.server.nowMs = Date.parse(`${TODAY}T12:00:00Z`);
      await this.server.setUpFixture();
      this.store.setState({ phones: [], selectedPhone: null });
      await renderAsync(<RunningApps store={this.store} />);
    });
    afterEach(async () => {
      await cleanupAsync();
      await this.server.tearDownFixture();
    });
    return this;
  }

  /** Launches the App on a new online phone and selects it. See `createTestServices` for `options`. */
  async addPhone(options = {}) {
    const phone = createTestServices({ now: this.getTimestamp(), ...options });
    phone.network.connectToServer(this.server.url, fetchOverHttp);
    await this.launchApp(phone);
    return phone;
  }

  /** Directs `screen` to `phone` and brings its App to the foreground. */
  async selectPhone(phone) {
    await this.updateApps({ selectedPhone: phone });
    await resumeApp(phone);
  }

  /** Discards the in-memory state of the App on `phone`, and selects it. */
  async restartApp(phone) {
    await this.updateApps(({ phones }) => ({ phones: phones.filter((other) => other !== phone) }));
    await this.launchApp(phone);
  }

  /** Advances the clocks of the server and of every phone. */
  advanceTime(durationMs) {
    this.server.nowMs += durationMs;
    for (const { clock } of this.store.getState().phones) clock.setTime(this.getTimestamp());
  }

  private getTimestamp() {
    return new Date(this.server.nowMs).toISOString();
  }

  private launchApp(phone) {
    return this.updateApps(({ phones }) => ({ phones: [...phones, phone], selectedPhone: phone }));
  }

  private updateApps(update) {
    return act(async () => this.store.setState(update));
  }
}
