type Chunk = { id: number; samples: Float32Array };

export type RenderListener = (
  samples: Float32Array,
  outputFrame: number,
) => void;

/** The audio thread's side of a buffer queue: an empty queue loses time, and later chunks play late. */
export class SimulatedQueue {
  chunks: Chunk[] = [];
  startFrame = Infinity;
  private readIndex = 0;
  private nextId = 0;

  enqueue(samples: Float32Array) {
    this.chunks.push({ id: this.nextId, samples: samples.slice() });
    return this.nextId++;
  }

  dequeue(id: number | undefined) {
    if (this.chunks[0]?.id === id && this.readIndex > 0) {
      throw new Error(`Chunk ${id} was dequeued while playing`);
    }
    this.chunks = this.chunks.filter(chunk => chunk.id !== id);
  }

  /** The output frame at which the front chunk ends. */
  getChunkEndFrame(currentFrame: number) {
    const length = this.chunks[0]?.samples.length ?? Infinity;
    return Math.max(currentFrame, this.startFrame) + length - this.readIndex;
  }

  /** Plays the output frames `[fromFrame, toFrame)` and returns how many chunks ended. */
  render(fromFrame: number, toFrame: number, onRender: RenderListener) {
    let frame = Math.max(fromFrame, this.startFrame);
    let endedCount = 0;
    while (this.chunks[0] && frame < toFrame) {
      const { samples } = this.chunks[0];
      const block = samples.subarray(
        this.readIndex,
        this.readIndex + toFrame - frame,
      );
      onRender(block, frame);
      frame += block.length;
      this.readIndex = (this.readIndex + block.length) % samples.length;
      if (this.readIndex > 0) break;
      this.chunks.shift();
      endedCount += 1;
    }
    return endedCount;
  }
}
