import { Command } from "commander";
import { describeError } from "../db/errors.js";
import { ingestionConfigSchema } from "../ingestion/config.js";
import { addCreator, listCreators, removeCreator } from "../ingestion/creators.js";
import { createYouTubeClient } from "../ingestion/youtube-client.js";
import { formatTime } from "../runs/format-status.js";
import { runCommand } from "./command-context.js";
import { printProgress, printResult, printTable } from "./output.js";

const REFERENCE_DESCRIPTION = "an @handle, a channel URL or a channel id";

function runAdd(references: string[]): Promise<void> {
  return runCommand({ ingestion: ingestionConfigSchema }, async (context, { ingestion }) => {
    const platform = createYouTubeClient(ingestion.youtube);
    let failureCount = 0;
    for (const reference of references) {
      try {
        const creator = await addCreator(context, platform, reference);
        printResult(`Added ${creator.name} (${creator.channelId})`);
      } catch (error) {
        printProgress(`${reference}: ${describeError(error)}`);
        failureCount++;
      }
    }
    if (failureCount > 0) {
      throw new Error(`could not add ${failureCount} of ${references.length} creators`);
    }
  });
}

function runList(): Promise<void> {
  return runCommand({}, async ({ db }) => {
    const rows = (await listCreators(db)).map((creator) => [
      creator.channelId,
      creator.handle ?? "",
      creator.name,
      String(creator.videoCount),
      formatTime(creator.lastVideoAt),
      formatTime(creator.pollSucceededAt),
    ]);
    printTable(["Channel id", "Handle", "Name", "Videos", "Last video", "Last poll"], rows);
  });
}

function runRemove(reference: string): Promise<void> {
  return runCommand({}, async (context) => {
    const creator = await removeCreator(context, reference);
    printResult(`Removed ${creator.name} (${creator.channelId})`);
  });
}

export function createCreatorsCommand(): Command {
  const command = new Command("creators").description("choose the channels that are ingested");
  command
    .command("add")
    .description("add YouTube channels; the next ingestion fetches their recent videos")
    .argument("<creator...>", REFERENCE_DESCRIPTION)
    .action(runAdd);
  command.command("list").description("list all creators").action(runList);
  command
    .command("remove")
    .description("delete a creator with their videos, mentions and follows")
    .argument("<creator>", REFERENCE_DESCRIPTION)
    .action(runRemove);
  return command;
}
