import workerpool from 'workerpool';

workerpool.worker({
  analyze: () => {
    throw new Error('backend/models holds no acoustic model');
  },
});
