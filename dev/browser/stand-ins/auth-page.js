// The in-app browser, as a frame over the app.
export const openAuthPage = (url, returnLink) =>
  new Promise(resolve => {
    const frame = Object.assign(document.createElement('iframe'), {
      src: url,
      title: 'Identity check',
    });
    function close({source, data}) {
      if (source === frame.contentWindow) {
        removeEventListener('message', close);
        frame.remove();
        resolve(returnLink + data.identityResponse);
      }
    }
    addEventListener('message', close);
    document.getElementById('phone').append(frame);
  });
