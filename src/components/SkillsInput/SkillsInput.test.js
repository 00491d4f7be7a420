import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { ThemeWrapper } from '../../../dev/testing/ThemeWrapper';
import { SkillsInput } from '.';

function renderInput(max) {
  const onChange = jest.fn();
  function Form() {
    const [skills, setSkills] = useState([]);
    onChange.mockImplementation(setSkills);
    return <SkillsInput value={skills} onChange={onChange} max={max} />;
  }
  render(<Form />, { wrapper: ThemeWrapper });
  return onChange;
}

const type = (text) => fireEvent.changeText(screen.getByLabelText('Add a skill'), text);

test('a pasted list becomes skills under their usual names, each once', () => {
  const onChange = renderInput();
  type('- reactjs\n• k8s; React, Glass blowing');
  expect(onChange).toHaveBeenLastCalledWith(['React', 'Kubernetes', 'Glass blowing']);
  fireEvent.press(screen.getByLabelText('Remove Kubernetes'));
  expect(onChange).toHaveBeenLastCalledWith(['React', 'Glass blowing']);
});

test('a half-typed skill counts at once, and a suggestion takes its place', () => {
  const onChange = renderInput();
  type('kub');
  type('kuber');
  expect(onChange).toHaveBeenLastCalledWith(['kuber']);
  fireEvent.press(screen.getByLabelText('Add Kubernetes'));
  expect(onChange).toHaveBeenLastCalledWith(['Kubernetes']);
});

test('skills past the limit stay in the box, with the reason', () => {
  const onChange = renderInput(2);
  type('SQL, CSS, Python');
  expect(onChange).toHaveBeenLastCalledWith(['SQL', 'CSS']);
  expect(screen.getByDisplayValue('Python')).toBeOnTheScreen();
  expect(screen.getByText('You can list at most 2 skills.')).toBeOnTheScreen();
});
