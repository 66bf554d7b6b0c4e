type Beat = { beatIndex: number; timeSec: number };

/** The scheduled beats that have not been reported, in ascending time. */
export class BeatQueue {
  private beats: Beat[] = [];

  addBeat(beat: Beat): void {
    this.beats.push(beat);
  }

  removeBeatsFrom(timeSec: number): void {
    this.beats = this.beats.filter(beat => beat.timeSec < timeSec);
  }

  /** Of the beats at or before `timeSec`, keeps only the latest. */
  removeSupersededBeats(timeSec: number): void {
    while (this.beats[1] && this.beats[1].timeSec <= timeSec) {
      this.beats.shift();
    }
  }

  /** Removes the beats at or before `timeSec` and returns the latest. */
  takeDueBeat(timeSec: number): Beat | undefined {
    this.removeSupersededBeats(timeSec);
    const isDue = this.beats[0] && this.beats[0].timeSec <= timeSec;
    return isDue ? this.beats.shift() : undefined;
  }
}
