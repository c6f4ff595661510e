// The package's own declarations use extensionless imports, which NodeNext cannot resolve.
declare module "media-captions" {
  interface VTTCue {
    startTime: number;
    text: string;
  }

  export function parseTextStream(
    lines: import("node:stream/web").ReadableStream<string>,
    options: { type: "vtt" | "srt" },
  ): Promise<{ cues: VTTCue[] }>;

  /** Only text nodes have `data`. */
  export function tokenizeVTTCue(cue: Pick<VTTCue, "text">): { data?: string }[];
}
