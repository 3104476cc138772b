import { ScanInstructions } from './components/ScanInstructions';
import { ScanInProgress } from './components/ScanInProgress';
import { ScanProblemStep } from './components/ScanProblemStep';
import { ScanResult } from './components/ScanResult';
import { usePulseScan } from './hooks/usePulseScan';

export function PulseScanScreen() {
  const { state, startScan, cancelScan, reportProgress, finishScan } = usePulseScan();
  switch (state.step) {
    case 'instructions':
      return <ScanInstructions onStart={startScan} />;
    case 'scanning':
      return (
        <ScanInProgress
          progress={state.progress}
          onProgress={reportProgress}
          onFinish={finishScan}
          onCancel={cancelScan}
        />
      );
    case 'result':
      return <ScanResult estimate={state.estimate} onMeasureAgain={startScan} />;
    case 'problem':
      return <ScanProblemStep problem={state.problem} onRetry={startScan} />;
  }
}
