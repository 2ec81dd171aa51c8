export const SERVICE_TYPES = ['cut', 'perm', 'colour', 'care'];

// What a work, a review or a style may say about hair. Scalp stays private.
export const HAIR_TRAITS = {
  length: ['short', 'medium', 'long'],
  thickness: ['fine', 'medium', 'coarse'],
  volume: ['low', 'normal', 'high'],
  curl: ['straight', 'wavy', 'curly', 'coily'],
};

export const SCALP_CONDITIONS = ['normal', 'oily', 'dry', 'sensitive'];
