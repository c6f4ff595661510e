// The package's own declarations use extensionless imports, which NodeNext cannot resolve.
declare module "media-captions" {
  export interface VTTCue {
    startTime: number;
    text: string;
  }

  export type VTTNode =
    | { type: "text"; data: string }
    | {
        type: "b" | "c" | "i" | "lang" | "rt" | "ruby" | "timestamp" | "u" | "v";
        children: VTTNode[];
      };

  export function parseText(
    text: string,
    options: { type: "vtt" | "srt" },
  ): Promise<{ cues: VTTCue[] }>;
  export function tokenizeVTTCue(cue: VTTCue): VTTNode[];
}
