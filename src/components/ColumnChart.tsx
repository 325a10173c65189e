import type { FC } from 'react';

import { ChartBar, type ChartColumn } from './ChartBar';
import { Row } from './Row';

const LABELS_HEIGHT = 40;

interface ColumnChartProps {
    columns: ChartColumn[];
    maxBarHeight?: number;
}

export const ColumnChart: FC<ColumnChartProps> = ({ columns, maxBarHeight = 104 }) => {
    const maxValue = Math.max(1, ...columns.map((column) => column.value));
    return (
        <Row alignItems="flex-end" minHeight={maxBarHeight + LABELS_HEIGHT}>
            {columns.map((column, index) => (
                <ChartBar
                    key={index}
                    column={column}
                    fraction={column.value / maxValue}
                    maxHeight={maxBarHeight}
                />
            ))}
        </Row>
    );
};
