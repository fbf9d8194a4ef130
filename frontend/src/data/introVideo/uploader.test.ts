import { HOUR_MS } from '@rolelight/domain';
import { createTestVideoWorkflow } from '../../../tests/support/createTestVideoWorkflow';
import type { IntroVideoWorkflow } from './workflow';

async function previewClip(clip?: { sizeBytes: number }) {
  const context = await createTestVideoWorkflow();
  context.videoControls.setNextClip(clip);
  await context.workflow.captureClip('camera');
  return context;
}

async function runUpload(workflow: IntroVideoWorkflow) {
  void workflow.startUpload();
  await jest.advanceTimersByTimeAsync(100);
}

async function startStalledUpload() {
  const context = await previewClip();
  context.videoControls.faults.nextUploadFault = 'stall';
  await runUpload(context.workflow);
  return context;
}

const getDraft = (workflow: IntroVideoWorkflow) => workflow.store.getState().draft;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a successful upload', () => {
  it('records the statuses processing and uploading in order', async () => {
    const { workflow, records } = await previewClip();

    await runUpload(workflow);

    expect(records.saveStatus.mock.calls.map(([, status]) => status)).toEqual(['processing', 'uploading']);
  });

  it('stores the compressed file', async () => {
    const { workflow, videoControls } = await previewClip();

    await runUpload(workflow);

    expect(videoControls.listStoredContents()).toEqual(['compressed clip']);
  });

  it('publishes the stored file', async () => {
    const { workflow, records } = await previewClip();

    await runUpload(workflow);

    expect(records.publishVideo.mock.calls).toMatchObject([['id-2', { mediaPublicId: 'intro-videos/maya/id-2.mp4' }]]);
  });

  it('leaves no file on the device', async () => {
    const { workflow, videoControls } = await previewClip();

    await runUpload(workflow);

    expect(videoControls.countLocalFiles()).toBe(0);
  });

  it('runs once after a double tap', async () => {
    const { workflow, records } = await previewClip();

    void workflow.startUpload();
    await runUpload(workflow);

    expect(records.publishVideo).toHaveBeenCalledTimes(1);
  });
});

describe('compression', () => {
  it('never uploads the original when the compressor returns its input', async () => {
    const { workflow, videoCompressor, videoControls } = await previewClip();
    videoCompressor.compress.mockImplementationOnce(async (uri) => uri);

    await runUpload(workflow);

    expect(getDraft(workflow)).toMatchObject({ status: 'failed', failure: 'compression-failed' });
    expect(videoControls.listStoredContents()).toEqual([]);
  });

  it('accepts an original of 200 MB that compresses to 100 MB', async () => {
    const { workflow, notifyCandidate } = await previewClip({ sizeBytes: 200_000_000 });

    await runUpload(workflow);

    expect(notifyCandidate).toHaveBeenCalledWith('ready');
  });

  it('fails a compressed file of 101 MB', async () => {
    const { workflow } = await previewClip({ sizeBytes: 202_000_000 });

    await runUpload(workflow);

    expect(getDraft(workflow)).toMatchObject({ status: 'failed', failure: 'too-large' });
  });

  it('fails when the original is no longer on the device', async () => {
    const { workflow, videoFiles } = await previewClip();
    await videoFiles.deleteDirectory('intro-video-drafts');

    await runUpload(workflow);

    expect(getDraft(workflow)).toMatchObject({ status: 'failed', failure: 'file-missing' });
  });
});

describe('a transfer', () => {
  it('reports its progress', async () => {
    const { workflow } = await startStalledUpload();

    expect(workflow.store.getState()).toMatchObject({ draft: { status: 'uploading' }, progressPercent: 50 });
  });

  it.each([
    ['drop', 'connection-lost'],
    ['refusal', 'refused'],
  ] as const)('fails on a %s with %s', async (fault, failure) => {
    const { workflow, videoControls } = await previewClip();
    videoControls.faults.nextUploadFault = fault;

    await runUpload(workflow);

    expect(getDraft(workflow)).toMatchObject({ status: 'failed', failure });
  });

  it('fails after 30 seconds without progress', async () => {
    const { workflow } = await startStalledUpload();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(getDraft(workflow)).toMatchObject({ status: 'failed', failure: 'stalled' });
  });

  it('continues beyond 30 seconds while it makes progress', async () => {
    const { workflow, mediaStore } = await previewClip();
    const upload = jest.spyOn(mediaStore, 'upload').mockReturnValue(new Promise(() => undefined));
    await runUpload(workflow);

    await jest.advanceTimersByTimeAsync(20_000);
    upload.mock.lastCall?.[1](0.1);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(getDraft(workflow)?.status).toBe('uploading');
  });

  it('fails as soon as the app goes offline', async () => {
    const { workflow, connectionStore } = await startStalledUpload();

    connectionStore.setState({ isOffline: true });
    await jest.advanceTimersByTimeAsync(0);

    expect(getDraft(workflow)).toMatchObject({ status: 'failed', failure: 'connection-lost' });
  });

  it('has failed when the app restarts', async () => {
    const { restartWorkflow } = await startStalledUpload();

    const restartedWorkflow = await restartWorkflow();

    expect(getDraft(restartedWorkflow)).toMatchObject({ status: 'failed', failure: 'interrupted' });
  });
});

describe('the notification of a failure', () => {
  it('is skipped while a view shows the failure', async () => {
    const { workflow, notifyCandidate } = await startStalledUpload();
    workflow.registerView();

    await jest.runAllTimersAsync();

    expect(notifyCandidate).not.toHaveBeenCalled();
  });

  it('is sent after the view was left', async () => {
    const { workflow, notifyCandidate } = await startStalledUpload();
    const unregisterView = workflow.registerView();
    unregisterView();

    await jest.runAllTimersAsync();

    expect(notifyCandidate).toHaveBeenCalledWith('failed');
  });
});

describe('a retry after a restart', () => {
  it('uploads the same clip', async () => {
    const { restartWorkflow, videoControls } = await startStalledUpload();

    await runUpload(await restartWorkflow());

    expect(videoControls.listStoredContents()).toEqual(['compressed clip']);
  });

  it('does not compress again', async () => {
    const { restartWorkflow, videoCompressor } = await startStalledUpload();

    await runUpload(await restartWorkflow());

    expect(videoCompressor.compress).toHaveBeenCalledTimes(1);
  });

  it('reuses the record after 23 hours', async () => {
    const { restartWorkflow, records } = await startStalledUpload();
    const workflow = await restartWorkflow();
    await jest.advanceTimersByTimeAsync(23 * HOUR_MS);

    await runUpload(workflow);

    expect(records.publishVideo).toHaveBeenCalledWith('id-2', expect.anything());
  });

  it('replaces the record after 24 hours', async () => {
    const { restartWorkflow, records } = await startStalledUpload();
    const workflow = await restartWorkflow();
    await jest.advanceTimersByTimeAsync(24 * HOUR_MS);

    await runUpload(workflow);

    expect(records.removeUnpublishedVideo).toHaveBeenCalledWith('id-2');
    expect(records.publishVideo).toHaveBeenCalledWith('id-3', expect.anything());
  });

  it('publishes a draft that was stored without recordCreatedAt under a new id', async () => {
    const { restartWorkflow, records, storage } = await startStalledUpload();
    await storage.setItem(
      'account/maya/introVideoDraft',
      '{"version":1,"value":{"clipId":"id-1","originalFileName":"original.mov","videoId":"id-2","durationSec":60,"status":"failed","failure":"stalled"}}',
    );

    await runUpload(await restartWorkflow());

    expect(records.publishVideo).toHaveBeenCalledWith('id-3', expect.anything());
  });
});

describe('cancelling an upload', () => {
  it('returns to the preview and stores nothing', async () => {
    const { workflow, videoControls } = await startStalledUpload();

    workflow.cancelUpload();
    await jest.runAllTimersAsync();

    expect(getDraft(workflow)?.status).toBe('preview');
    expect(videoControls.listStoredContents()).toEqual([]);
  });

  it('leaves no file behind when the compression had already finished', async () => {
    const { workflow, videoControls } = await previewClip();
    const upload = workflow.startUpload();

    workflow.cancelUpload();
    await upload;
    await workflow.discardDraft();

    expect(videoControls.countLocalFiles()).toBe(0);
  });

  it('gives the next attempt another id than the removed record', async () => {
    const { workflow, records } = await startStalledUpload();

    workflow.cancelUpload();
    await runUpload(workflow);

    expect(records.removeUnpublishedVideo).toHaveBeenCalledWith('id-2');
    expect(records.publishVideo).toHaveBeenCalledWith('id-3', expect.anything());
  });
});

describe('discarding a failed upload', () => {
  it('deletes its files from the device', async () => {
    const { restartWorkflow, videoControls } = await startStalledUpload();

    await (await restartWorkflow()).discardDraft();

    expect(videoControls.countLocalFiles()).toBe(0);
  });

  it('removes its record', async () => {
    const { restartWorkflow, records } = await startStalledUpload();

    await (await restartWorkflow()).discardDraft();

    expect(records.removeUnpublishedVideo).toHaveBeenCalledWith('id-2');
  });
});
