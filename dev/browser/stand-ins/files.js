const openCache = () => caches.open('gyeol-pictures');

const addressOf = id => `${location.origin}/kept/${id}`;

export const files = {
  async keep(id, url, headers) {
    const cache = await openCache();
    if (!(await cache.match(addressOf(id)))) {
      const response = await fetch(url, {headers});
      if (!response.ok) {
        throw new Error(`The picture answered ${response.status}`);
      }
      await cache.put(addressOf(id), new Response(await response.blob()));
    }
  },

  async find(id) {
    const response = await (await openCache()).match(addressOf(id));
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  async keepOnly(ids) {
    const cache = await openCache();
    const wanted = ids.map(addressOf);
    const unwanted = (await cache.keys()).filter(
      ({url}) => !wanted.includes(url),
    );
    await Promise.all(unwanted.map(request => cache.delete(request)));
  },
};
