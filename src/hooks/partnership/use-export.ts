import { runStepsAsync, type Steps } from '@domain/incremental-task';
import { formatTownDate } from '@domain/town/town-time';
import { type Action, useAction } from '@/hooks/ui/use-action';
import { useServices } from '@/hooks/use-app-context';

const MIME_TYPES = { csv: 'text/csv', geojson: 'application/geo+json' };

/** Returns an action that offers the text of `createText` to the share sheet, as a dated file. */
export function useExport(
  subject: string,
  extension: keyof typeof MIME_TYPES,
  createText: () => Steps<string> | Promise<Steps<string>>,
): Action<[]> {
  const { device, serverClock, town } = useServices();
  return useAction(async () => {
    const date = formatTownDate(serverClock.now(), town.config.timeZone);
    await device.fileSharer.shareFile({
      name: `waylight-${subject}-${date}.${extension}`,
      mimeType: MIME_TYPES[extension],
      text: await runStepsAsync(await createText()),
    });
  });
}
