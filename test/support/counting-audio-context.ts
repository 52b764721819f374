interface CountingNode {
  outputs: object[];
  onEnded: (() => void) | null;
  stopSeconds: number | null;
}

/** An audio context that renders nothing and records its nodes. */
export function createCountingAudioContext() {
  const nodes: CountingNode[] = [];
  const createParameter = () => ({ value: 0, setValueCurveAtTime: () => {}, setTargetAtTime: () => {} });

  function createNode(members: object = {}) {
    const node = {
      ...members,
      context: context as object,
      outputs: [] as object[],
      onEnded: null,
      stopSeconds: null as number | null,
      connect: (output: object) => {
        node.outputs.push(output);
        return output;
      },
      disconnect: () => {
        node.outputs = [];
      },
      start: () => {},
      stop: (stopSeconds: number) => {
        node.stopSeconds = stopSeconds;
      },
    };
    nodes.push(node);
    return node;
  }

  const context = {
    nodes,
    state: 'running',
    currentTime: 0,
    sampleRate: 48_000,
    destination: {},
    createBuffer: () => ({ duration: 1, copyToChannel: () => {} }),
    createBufferSource: (): object => createNode({ playbackRate: createParameter() }),
    createBiquadFilter: (): object => createNode({ frequency: createParameter(), Q: createParameter() }),
    createGain: (): object => createNode({ gain: createParameter() }),
    createStereoPanner: (): object => createNode({ pan: createParameter() }),
    createWaveShaper: (): object => createNode(),
    resume: async () => {
      context.state = 'running';
    },
    suspend: async () => {
      context.state = 'suspended';
    },
  };
  return context;
}
