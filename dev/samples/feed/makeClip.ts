import { spawn } from 'node:child_process';
import { pipeline } from 'node:stream/promises';
import which from 'which';

import { render } from '../../art/pictures/render';
import { runCommand, untilEnded } from '../../stack/running';
import { CLIP } from './clip';

async function* frames() {
  const count = CLIP.seconds * CLIP.framesPerS;
  for (let index = 0; index < count; index++) {
    yield (await render(CLIP.frameAt(index / count), CLIP.width)).pixels;
  }
}

runCommand(async () => {
  const program = await which('ffmpeg', { nothrow: true });
  if (!program) throw new Error('Making the clip needs ffmpeg with libx264 on PATH.');

  const { width, height } = await render(CLIP.frameAt(0), CLIP.width);
  const options = [
    `-y -loglevel error -f rawvideo -pix_fmt rgba -s ${width}x${height} -r ${CLIP.framesPerS} -i -`,
    // Tagged, so that players show the poster's colours.
    '-vf scale=out_color_matrix=bt709,format=yuv420p,setparams=colorspace=bt709:color_primaries=bt709:color_trc=iec61966-2-1',
    '-c:v libx264 -profile:v main -tune animation -crf 27 -g 60 -movflags +faststart',
  ].flatMap((words) => words.split(' '));
  const ffmpeg = spawn(program, [...options, CLIP.file], { stdio: ['pipe', 'inherit', 'inherit'] });
  await pipeline(frames, ffmpeg.stdin);
  await untilEnded(ffmpeg);
  if (ffmpeg.exitCode !== 0) throw new Error('The clip was not made. The reason is above.');
  console.log(`Wrote ${CLIP.file}`);
});
