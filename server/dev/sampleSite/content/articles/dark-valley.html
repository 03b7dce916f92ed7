<figure>
    <img
        src="/images/dark-valley.png"
        width="1200"
        height="800"
        alt="The Milky Way over a dark mountain village with a few lit windows"
    />
    <figcaption>Orsenne at ten past eleven.</figcaption>
</figure>
<p>
    Nobody in Orsenne was thinking about the stars. They were thinking about the electricity bill,
    which had doubled, and about the school roof, which would not last another winter. The village
    owned ninety-four street lamps. The treasurer worked out that if they went off between eleven
    and five, the roof could be paid for in six years, and the motion passed at the end of a long
    meeting, mainly because people wanted to go home.
</p>
<p>
    So on the first of October, at eleven o’clock, there was a click in a grey box behind the
    bakery. The mayor, Solange Averin, had stayed up in case of complaints. She stepped out on to
    her balcony with a torch and stood there, seeing nothing whatever, composing her resignation.
</p>
<p>
    “Then after a while I thought, that’s annoying, there is a cloud coming,” she says. “A long thin
    one, right across the valley. I am sixty-one years old and I was born in this house. It was the
    Milky Way.”
</p>
<h2>Twenty minutes</h2>
<p>
    The dark takes time to arrive. The pupil opens in seconds, but the real work is chemical: the
    rod cells at the back of the eye slowly rebuild a pigment that bright light bleaches away. After
    twenty minutes or half an hour they are many thousands of times more sensitive than they were
    indoors. One look at a telephone undoes much of it. Most of us have not given our eyes that long
    in years, and so we believe that night is black, when it is really a great many kinds of silver.
</p>
<p>
    The people of Orsenne found this out one at a time, putting out the bins. They found that the
    lane to the church is paved with a pale stone that shows up by starlight, and that the corners
    of the oldest houses are whitewashed to shoulder height. The village had been built to be walked
    through in the dark. The instructions had been there all along, under the lamps.
</p>
<h2>The complaints</h2>
<p>
    There were complaints, and Averin keeps them in a folder. The nurse, who is called out at all
    hours, could not find her own car. An old man on the upper road, who lives alone, admitted after
    some bluster about burglars that the lamp outside his window had been company. Two young women
    who work late at the hotel said that it was all very well for people with balconies, but they
    had to walk home.
</p>
<p>
    The council took these seriously, which is probably why the scheme survived. The path from the
    hotel now has knee-high amber lights that wake as you approach and doze off behind you. The
    steps by the fountain got a white edge and a handrail. The old man was offered his lamp back and
    said he would think about it; in the meantime his neighbours had started calling in on their way
    up to look at the sky, and he has not raised the matter since.
</p>
<blockquote>
    <p>
        “We had been lighting the whole valley all night,” says Averin, “for about nine people, who
        each needed it for four minutes.”
    </p>
</blockquote>
<h2>What came back</h2>
<p>
    The moths were first, or rather they stopped dying in heaps under the lamp by the bridge and
    went back to whatever they had been meant to be doing. Bats that had always kept to the far bank
    began to cross the river. A robin that had sung dementedly all night outside the pharmacy for as
    long as anyone could remember was, at last, quiet. In the second June there were glow-worms on
    the cemetery wall.
</p>
<p>
    Harder to count is the change in the people. Voices drop in the dark. Neighbours who would only
    nod by day will stand side by side at a gate for half an hour, because it is easier to talk when
    you are both looking at something else. The baker, who starts at three, has learned the winter
    constellations by seeing them in autumn, months before everybody else, and is insufferable about
    it.
</p>
<p>
    Two more villages down the valley have since bought grey boxes of their own. There has been talk
    of a brochure. Averin is against it, on the grounds that visitors would come in cars, and cars
    have headlights.
</p>
<p>
    On my last night I went up to the meadow above the church at a quarter to eleven. A dozen people
    were there already, not as an event, just as one might sit by a river. Below us the village lay
    in its small orange puddle. Somebody’s child was counting down, wrongly, and had reached zero
    twice. Then came the click, too far away to hear, and the puddle drained, and for a moment there
    was nothing at all.
</p>
<p>“Wait,” said someone beside me. We waited.</p>
