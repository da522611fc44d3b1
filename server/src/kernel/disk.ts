import fs from "node:fs";
import path from "node:path";

/** A new or renamed file survives a power cut only once its folder is flushed too. Windows can't flush a folder. */
export function flushFolder(folder: string): void {
  if (process.platform !== "win32") flush(folder, "r");
}

export function flushTree(folder: string): void {
  for (const entry of fs.readdirSync(folder, { withFileTypes: true })) {
    if (entry.isDirectory()) flushTree(path.join(folder, entry.name));
    else flush(path.join(folder, entry.name), "r+");
  }
  flushFolder(folder);
}

function flush(target: string, access: string): void {
  const handle = fs.openSync(target, access);
  try {
    fs.fsyncSync(handle);
  } finally {
    fs.closeSync(handle);
  }
}
