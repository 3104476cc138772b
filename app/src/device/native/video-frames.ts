import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';
import { decode } from 'jpeg-js';
import { computeMeanColor, type PulseSample } from '@/lib/heart-rate/frames';

const FRAME_RATE = 15;
const BATCH_SIZE = 30;
// Averaged in JavaScript, because a resize to one pixel would round the pulse away.
const THUMBNAIL_SIZE = { maxWidth: 32, maxHeight: 32 };
const PLAYER_TIMEOUT_MS = 10_000;

/** iOS returns no thumbnails before the player is ready. */
function waitUntilReady(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const finishWaiting = (error?: Error) => {
      clearTimeout(timeout);
      subscription.remove();
      if (error) reject(error);
      else resolve();
    };
    const checkStatus = ({ status }: Pick<VideoPlayer, 'status'>) => {
      if (status === 'readyToPlay') finishWaiting();
      if (status === 'error') finishWaiting(new Error('Video player status is "error"'));
    };
    const timeout = setTimeout(
      () => finishWaiting(new Error(`Video player not ready within ${PLAYER_TIMEOUT_MS} ms`)),
      PLAYER_TIMEOUT_MS,
    );
    const subscription = player.addListener('statusChange', checkStatus);
    checkStatus(player);
  });
}

/** A thumbnail exposes no pixels, so they are read through a JPEG file. */
async function saveAsJpeg(thumbnail: VideoThumbnail): Promise<File> {
  const context = ImageManipulator.manipulate(thumbnail);
  try {
    const image = await context.renderAsync();
    const { uri } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: 1 })
      .finally(() => image.release());
    return new File(uri);
  } finally {
    context.release();
  }
}

async function readSample(thumbnail: VideoThumbnail): Promise<PulseSample> {
  const file = await saveAsJpeg(thumbnail);
  try {
    const { data } = decode(await file.bytes(), { useTArray: true });
    return { timeMs: thumbnail.actualTime * 1000, ...computeMeanColor(data) };
  } finally {
    file.delete();
  }
}

/** Returns the mean colour of FRAME_RATE frames a second. After an abort, the result is partial. */
export async function readVideoSamples(
  uri: string,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<PulseSample[]> {
  const player = createVideoPlayer(uri);
  try {
    await waitUntilReady(player);
    // On iOS, one time at or past the duration makes its whole batch inexact.
    const frameCount = Math.floor(player.duration * FRAME_RATE);
    const times = Array.from({ length: frameCount }, (_, index) => index / FRAME_RATE);
    const samples: PulseSample[] = [];
    for (let start = 0; start < frameCount && !signal.aborted; start += BATCH_SIZE) {
      const batchTimes = times.slice(start, start + BATCH_SIZE);
      const thumbnails = await player.generateThumbnailsAsync(batchTimes, THUMBNAIL_SIZE);
      try {
        for (const thumbnail of thumbnails) samples.push(await readSample(thumbnail));
      } finally {
        thumbnails.forEach((thumbnail) => thumbnail.release());
      }
      onProgress((start + batchTimes.length) / frameCount);
    }
    return samples;
  } finally {
    player.release();
  }
}
