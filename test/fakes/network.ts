import { Observable } from "@/data/observable";
import type { Adapters } from "@/platform/adapters";
import type { NetworkMonitor } from "@/platform/network";

/** A device's connection, with an airplane mode. */
export class FakeNetwork implements NetworkMonitor {
  private readonly isOnline = new Observable(true);

  constructor(private readonly onlineFetch: Adapters["fetch"]) {}

  setOnline(isOnline: boolean): void {
    this.isOnline.setValue(isOnline);
  }

  subscribe = (listener: (isOnline: boolean) => void) => {
    listener(this.isOnline.getValue());
    return this.isOnline.subscribe(() => listener(this.isOnline.getValue()));
  };

  fetch: Adapters["fetch"] = (url, init) =>
    this.isOnline.getValue()
      ? this.onlineFetch(url, init)
      : Promise.reject(new TypeError("Network request failed"));
}
