const DOWNLOAD_PATIENCE = 30_000;

export function createFiles({config, fs}) {
  // AppDelegate.swift and shared_pictures.xml name this folder too.
  const folder = `${fs.dirs.DocumentDir}/pictures`;
  const pathOf = id => `${folder}/${id}.webp`;
  // For each picture on its way, whether it is still wanted.
  const arriving = new Map();

  // Android rejects the removal of a file that is already gone.
  const remove = path =>
    fs.unlink(path).catch(async error => {
      if (await fs.exists(path)) {
        throw error;
      }
    });

  // The library writes whatever comes, even half a picture or a refusal, so
  // the file takes its name only once it is known to be whole.
  async function download(id, url, headers) {
    const path = `${pathOf(id)}.part`;
    try {
      const request = config({path, timeout: DOWNLOAD_PATIENCE});
      const {status} = (await request.fetch('GET', url, headers)).info();
      if (status !== 200) {
        throw new Error(`The picture answered ${status}`);
      }
      if (arriving.get(id)) {
        await fs.mv(path, pathOf(id));
      }
    } finally {
      await remove(path);
    }
  }

  return {
    async keep(id, url, headers) {
      const isOnItsWay = arriving.has(id);
      arriving.set(id, true);
      if (isOnItsWay) {
        return;
      }
      try {
        if (!(await fs.exists(pathOf(id)))) {
          await download(id, url, headers);
        }
      } finally {
        arriving.delete(id);
      }
    },

    find: async id =>
      (await fs.exists(pathOf(id))) ? `file://${pathOf(id)}` : null,

    async keepOnly(ids) {
      for (const id of arriving.keys()) {
        arriving.set(id, ids.includes(id));
      }
      const names = (await fs.exists(folder)) ? await fs.ls(folder) : [];
      await Promise.all(
        names
          .filter(name => !ids.includes(name.split('.')[0]))
          .map(name => remove(`${folder}/${name}`)),
      );
    },
  };
}
