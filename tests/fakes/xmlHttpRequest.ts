/** Stands in for XMLHttpRequest, which has no transport under Jest. */
class FakeRequest {
    status = 0;
    responseText = '';
    upload = { onprogress: (_event: { loaded: number; total: number }) => {} };
    onload = () => {};
    onerror = () => {};
    open = jest.fn();
    setRequestHeader = jest.fn();
    abort = jest.fn();

    sendResponse(status: number, body: unknown) {
        this.status = status;
        this.responseText = JSON.stringify(body);
        this.onload();
    }
}

/** Returns a list that receives each XMLHttpRequest when it is sent. */
export function captureUploads() {
    const requests: FakeRequest[] = [];
    class XMLHttpRequest extends FakeRequest {
        send = () => requests.push(this);
    }
    Object.assign(globalThis, { XMLHttpRequest });
    return requests;
}
