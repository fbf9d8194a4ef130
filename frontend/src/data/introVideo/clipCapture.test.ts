import { createTestVideoWorkflow } from '../../../tests/support/createTestVideoWorkflow';

describe('capturing a clip', () => {
  it('previews a valid clip', async () => {
    const { workflow, videoControls } = await createTestVideoWorkflow();
    videoControls.setNextClip({ durationMs: 58_200 });

    await workflow.captureClip('library');

    expect(workflow.store.getState().draft).toMatchObject({ status: 'preview', durationSec: 58 });
  });

  it('keeps the extension of the picked file', async () => {
    const { workflow, videoControls } = await createTestVideoWorkflow();
    videoControls.setNextClip();

    await workflow.captureClip('camera');

    expect(workflow.store.getState().draft?.originalFileName).toBe('original.mov');
  });

  it.each([
    [10_000, 'duration-out-of-range'],
    [0, 'unreadable'],
  ])('reports a clip of %i ms as %s', async (durationMs, captureProblem) => {
    const { workflow, videoControls } = await createTestVideoWorkflow();
    videoControls.setNextClip({ durationMs });

    await workflow.captureClip('library');

    expect(workflow.store.getState()).toMatchObject({ draft: null, captureProblem });
  });

  it('deletes the file of a rejected clip', async () => {
    const { workflow, videoControls } = await createTestVideoWorkflow();
    videoControls.setNextClip({ durationMs: 10_000 });

    await workflow.captureClip('library');

    expect(videoControls.countLocalFiles()).toBe(0);
  });

  it('reports a picker error as an unreadable clip', async () => {
    const { workflow, videoPicker } = await createTestVideoWorkflow();
    videoPicker.chooseVideo.mockRejectedValueOnce(new Error('failed to extract video metadata'));

    await workflow.captureClip('library');

    expect(workflow.store.getState()).toMatchObject({ captureProblem: 'unreadable', activeSource: null });
  });

  it('keeps the previewed clip when a retake is cancelled', async () => {
    const { workflow, videoControls } = await createTestVideoWorkflow();
    videoControls.setNextClip({ durationMs: 30_000 });
    await workflow.captureClip('camera');

    await workflow.captureClip('camera');

    expect(workflow.store.getState().draft?.durationSec).toBe(30);
  });

  it('deletes the previous file after a retake', async () => {
    const { workflow, videoControls } = await createTestVideoWorkflow();
    videoControls.setNextClip();
    await workflow.captureClip('camera');
    videoControls.setNextClip();

    await workflow.captureClip('camera');

    expect(videoControls.countLocalFiles()).toBe(1);
  });

  it('previews the clip that was picked while Android destroyed the activity', async () => {
    const { workflow, videoPicker, videoControls } = await createTestVideoWorkflow();
    videoPicker.getPendingResult.mockResolvedValueOnce(videoControls.createClip({ durationMs: 45_000 }));

    await workflow.restorePendingClip();

    expect(workflow.store.getState().draft).toMatchObject({ status: 'preview', durationSec: 45 });
  });

  it('keeps the preview across a restart', async () => {
    const { workflow, videoControls, restartWorkflow } = await createTestVideoWorkflow();
    videoControls.setNextClip({ durationMs: 45_000 });
    await workflow.captureClip('camera');

    const restartedWorkflow = await restartWorkflow();

    expect(restartedWorkflow.store.getState().draft).toMatchObject({ status: 'preview', durationSec: 45 });
  });
});
