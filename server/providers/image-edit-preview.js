// Previews from an image-edit server that the operator hosts, such as
// stable-diffusion.cpp, vLLM-Omni or LocalAI.
import {MOST_UPLOAD_BYTES} from '@gyeol/domain/photos';
import sharp from 'sharp';
import {z} from 'zod';

const TIME_OUT = 120_000;
// Room for the largest photo that we take, in base64.
const MOST_REPLY_BYTES = MOST_UPLOAD_BYTES * 1.5;
const LONGER_SIDE = 1024;
// Diffusion models want sides that divide by this.
const SIDE_STEP = 64;

const PROMPT =
  'Give the person in the first image the hairstyle and hair colour of the second image. ' +
  'Keep the face, expression, pose, clothes and background of the first image unchanged.';

const reply = z.object({
  data: z.array(z.object({b64_json: z.string().min(1)})).min(1),
});

// These servers do not all read WebP, which is how photos are stored.
const asPng = async photo =>
  new Blob(
    [
      await sharp(photo)
        .resize(LONGER_SIDE, LONGER_SIDE, {fit: 'inside'})
        .png()
        .toBuffer(),
    ],
    {type: 'image/png'},
  );

// The shape of her own photo, so that her head is not cropped to a square.
async function sizeLike(photo) {
  const {width, height} = await sharp(photo).metadata();
  const stepsPerPixel = LONGER_SIDE / SIDE_STEP / Math.max(width, height);
  return [width, height]
    .map(side => Math.max(1, Math.round(side * stepsPerPixel)) * SIDE_STEP)
    .join('x');
}

async function buildForm(model, {ownPhoto, referencePhoto}) {
  const form = new FormData();
  if (model) {
    form.set('model', model);
  }
  form.set('prompt', PROMPT);
  form.set('size', await sizeLike(ownPhoto));
  form.set('response_format', 'b64_json');
  form.append('image[]', await asPng(ownPhoto), 'own.png');
  form.append('image[]', await asPng(referencePhoto), 'reference.png');
  return form;
}

async function readBody(response) {
  if (!response.ok) {
    await response.body?.cancel();
    throw new Error(`The preview server answered ${response.status}`);
  }
  const chunks = [];
  let size = 0;
  for await (const chunk of response.body) {
    size += chunk.length;
    if (size > MOST_REPLY_BYTES) {
      throw new Error('The preview server’s reply is too large');
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

// A parser's own message may quote the reply, which must stay out of the log.
async function pictureIn(body) {
  try {
    const {data} = reply.parse(JSON.parse(body));
    const picture = Buffer.from(data[0].b64_json, 'base64');
    const {format} = await sharp(picture).metadata();
    z.enum(['png', 'jpeg', 'webp']).parse(format);
    return picture;
  } catch {
    throw new Error('The preview server’s reply holds no picture');
  }
}

// `url` is the server's address, with or without /v1 or the whole path.
export function createImageEditPreview({
  url,
  model,
  apiKey,
  timeOut = TIME_OUT,
}) {
  const base = url.replace(/(\/v1(\/images\/edits)?)?\/*$/, '');
  return {
    async generate({signal, ...photos}) {
      const response = await fetch(`${base}/v1/images/edits`, {
        method: 'POST',
        headers: apiKey ? {authorization: `Bearer ${apiKey}`} : {},
        body: await buildForm(model, photos),
        // Her photos go to the configured server and to no other.
        redirect: 'error',
        signal: AbortSignal.any([signal, AbortSignal.timeout(timeOut)]),
      });
      return pictureIn(await readBody(response));
    },
  };
}
