import type { PushMessage, PushSender } from "../../src/notifications/push-sender.js";

const MAX_HISTORY_LENGTH = 50;

export interface PushOutbox extends PushSender {
  /** Removes and returns the messages that wait for `deviceToken`, oldest first. */
  takeMessages(deviceToken: string): PushMessage[];
  /** Newest first, whether or not a device has taken them. */
  listSentMessages(): PushMessage[];
}

export function createPushOutbox(): PushOutbox {
  const messagesByToken = new Map<string, PushMessage[]>();
  let sentMessages: PushMessage[] = [];

  return {
    send({ token }, message) {
      messagesByToken.set(token, [...(messagesByToken.get(token) ?? []), message]);
      sentMessages = [message, ...sentMessages].slice(0, MAX_HISTORY_LENGTH);
      return Promise.resolve({ status: "accepted" });
    },
    takeMessages(deviceToken) {
      const messages = messagesByToken.get(deviceToken) ?? [];
      messagesByToken.delete(deviceToken);
      return messages;
    },
    listSentMessages: () => sentMessages,
  };
}
