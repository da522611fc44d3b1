import { SOCKET_PATH, type ServerFrame } from "@peer-rental/core/realtime";

import { SERVER_URL } from "./server-address";

export interface ClientFrame {
  type: string;
}

export interface SocketEvents {
  onOpen: () => void;
  onFrame: (frame: ServerFrame) => void;
  onClose: (code?: number) => void;
}

export interface Wire {
  send(frame: ClientFrame): void;
  /** No event follows this. */
  close(): void;
}

export function openWire({ onOpen, onFrame, onClose }: SocketEvents): Wire {
  const socket = new WebSocket(SERVER_URL.replace(/^http/, "ws") + SOCKET_PATH);
  socket.onopen = onOpen;
  socket.onmessage = ({ data }) => onFrame(JSON.parse(data as string) as ServerFrame);
  socket.onclose = ({ code }) => onClose(code);
  return {
    send: (frame) => socket.send(JSON.stringify(frame)),
    close() {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    },
  };
}
